import type { OfChannel, OfCompany } from './columns.ts';

export interface MediaRecord extends OfCompany {
  id: string;
  conversation_ids: string[];
  uploaded_by: string | null;
  mime: string;
  /** Null until the file is on disk. */
  size: number | null;
  name: string | null;
  created_at: Date;
}

/** With a `message_id` it downloads the media of the same `id`. With none it looks up a profile. */
export interface FetchJobRecord extends OfChannel {
  id: string;
  conversation_id: string;
  message_id: string | null;
  source_ref: string;
  tries: number;
  due_at: Date;
}

export interface MediaTables {
  media: MediaRecord;
  fetch_jobs: FetchJobRecord;
}
