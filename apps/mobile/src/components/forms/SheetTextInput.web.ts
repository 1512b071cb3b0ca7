// The sheet's own input throws on blur in a browser, which moves the page for the keyboard by itself.
export { TextInput as SheetTextInput } from 'react-native';
