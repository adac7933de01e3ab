import type { Contact, DateTimePicker, PickedFile } from '@/lib/services';
import type { LocalDate, LocalTime } from '@/lib/time/local-time';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** For a PDF, the HTML that it would be rendered from. */
  content: Uint8Array | string;
}

/** The screens that Android, not the app, shows to the user. */
export interface SystemDialogs extends DateTimePicker {
  pickContact(contacts: Contact[]): Promise<Contact | null>;
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
}

/** Each picker returns the next answer of its list, and cancels when the list is empty. */
export interface ScriptedDialogs extends SystemDialogs {
  answers: { dates: LocalDate[]; times: LocalTime[]; contacts: Contact[]; files: PickedFile[] };
  sharedFiles: SharedFile[];
}

export function createScriptedDialogs(): ScriptedDialogs {
  const answers: ScriptedDialogs['answers'] = { dates: [], times: [], contacts: [], files: [] };
  const sharedFiles: SharedFile[] = [];

  return {
    answers,
    sharedFiles,
    pickDate: async () => answers.dates.shift() ?? null,
    pickTime: async () => answers.times.shift() ?? null,
    pickContact: async () => answers.contacts.shift() ?? null,
    pickFile: async () => answers.files.shift() ?? null,
    shareFile: async (file) => void sharedFiles.push(file),
  };
}
