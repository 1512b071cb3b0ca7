/** The folders and root files of `src/`, lowest layer first. Each may import only from those listed before it. */
export default [
  // Plumbing
  'common', // time, errors, the disk and cryptography
  'settings', // environment variables, .env and the secret key
  'adapters/shared', // the interface of a channel type, and the parts that all types use
  'adapters/messenger', // one channel type's API and webhooks
  'adapters/social-dm', // the other's
  'adapters', // which adapter and address each channel type uses
  'database', // connections, migrations, table types and row-level security
  'mail', // the SMTP transport and the emails' texts
  'http', // the HTTP server with its guards, and no routes
  'notices', // socket events as plain data, and the rooms that they go to
  'context', // what every subject is handed: database, clock, log and so on
  'work', // background loops, and the claiming, leases and back-off of due work

  // Subjects
  'auth', // sessions, users, and who a request is from
  'channels', // connecting channels, and their health
  'alerts', // which alerts a change to a conversation raises or clears
  'conversations', // the one write path, the Inbox, history, answers and assignment
  'reminders', // reminders, overdue clients and follow-ups that fall due
  'team', // members, roles and invitations
  'media', // uploads, downloads and profile look-ups
  'erasure', // erasing a client
  'delivery', // what channels report about a message: its status, a reaction, a deletion
  'replies', // storing replies, and the outbox that sends them
  'intake', // webhooks, and the clients and messages in them
  'pushes', // the push queue, the relay and tray matching
  'search', // finding clients and messages
  'saved-replies', // the company's saved replies
  'stats', // the dashboard's figures
  'account', // signing in and out, and the signed-in person's profile
  'company', // creating and deleting a company, and its settings
  'realtime', // sockets, and passing notices between processes
  'backup', // backup and restore

  // Assembly
  'installation', // the switch from local mode to live
  'health', // whether the server can store messages
  'routes', // mounts every subject's routes
  'workers', // starts every subject's background work
  'server', // starts and stops all of it
  'cli', // the sales-chat command
];
