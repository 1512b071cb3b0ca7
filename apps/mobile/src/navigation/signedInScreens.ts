// A browser downloads these, and all that only they use, apart from Sign-in.
export { CompanyScreen } from '@/screens/CompanyScreen';
export { ConversationScreen } from '@/screens/ConversationScreen';
export { CreateCompanyScreen } from '@/screens/CreateCompanyScreen';
export { DismissalsScreen } from '@/screens/DismissalsScreen';
export { Tabs } from './Tabs';
