// The folders of src, from the bottom up. Each may import only from those listed before it.
export default [
  'types', // Declarations for imported images and icons
  'utils', // Small helpers that know nothing of the product: errors, ids, haptics
  'theme', // Colours, type, spacing and themed style sheets
  'i18n', // The current language, shared words, the wording of times and errors, and reading typed times
  'i18n/strings', // Each feature's words, in both languages
  'services/api', // The HTTP client, the socket and the server's address
  'services/storage', // Records on disk, and the keychain
  'services/device', // The network's state, and opening links
  'services/photos', // Picking photos, and keeping them until they are sent
  'services/push', // The phone's or the browser's notifications
  'stores/shared', // The Feature interface, the query client, the connection, the clock and toasts
  'stores/session', // Who is signed in: the profile and the saved token
  'stores/inbox', // Rows, filters, the count and search
  'stores/company', // What a head manages: the team, the channels and the figures
  'stores/conversation', // Histories, what was seen, drafts, saved replies, and the actions that wait to reach the server
  'stores/alerts', // What is in the tray, and the device's push token
  'stores/lifecycle', // Launch, sign-in, resync and sign-out, which drive every feature
  'routes', // Route names and parameters, and navigating from outside a screen
  'components/ui', // Primitives: text, buttons, pills, banners
  'components/forms', // Text fields, and their link to a form
  'components/shared', // Sheets, dialogs, row groups and other parts that several features use
  'components/onboarding', // The page that Sign-in and Create company share
  'components/settings', // The sheet that changes a display name
  'components/company', // The Company page: hours, closed dates and delays
  'components/alerts', // The notifications switch and the permission banner
  'components/team', // Members, invitations and the manager picker
  'components/channels', // Channel rows, the connect form and the error banner
  'components/dashboard', // The figures' cards
  'components/conversation', // The header, the timeline, the bubbles, the wait bar and the composer
  'components/inbox', // The list, its rows and its filters
  'screens', // One file per screen
  'navigation', // The stack and the tabs
  'shell', // The root component: fonts, providers, the toast and the error boundary
];
