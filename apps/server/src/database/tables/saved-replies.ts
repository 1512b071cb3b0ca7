export interface SavedReplyTables {
  saved_replies: { id: string; company_id: string; title: string; text: string; author_id: string };
}
