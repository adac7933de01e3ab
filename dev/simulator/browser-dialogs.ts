import { create } from 'zustand';
import type { SharedFile, SystemDialogs } from '@/dev/fakes/system-dialogs';
import type { Contact, PickedFile } from '@/lib/services';

export interface DateTimeRequest {
  type: 'date' | 'time';
  initialValue: string;
  onAnswer(value: string | null): void;
}

export interface ContactRequest {
  type: 'contact';
  contacts: Contact[];
  onAnswer(contact: Contact | null): void;
}

type PickerRequest = DateTimeRequest | ContactRequest;

export const usePickerRequest = create<{ request: PickerRequest | null }>(() => ({
  request: null,
}));

async function showPicker<Value>(
  createRequest: (onAnswer: (value: Value | null) => void) => PickerRequest,
): Promise<Value | null> {
  const answer = await new Promise<Value | null>((resolve) => {
    usePickerRequest.setState({ request: createRequest(resolve) });
  });
  usePickerRequest.setState({ request: null });
  return answer;
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

function printHtml(html: string): void {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}

function downloadFile({ fileName, mimeType, content }: SharedFile): void {
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserDialogs: SystemDialogs = {
  pickDate: (initialValue) =>
    showPicker<string>((onAnswer) => ({ type: 'date', initialValue, onAnswer })),
  pickTime: (initialValue) =>
    showPicker<string>((onAnswer) => ({ type: 'time', initialValue, onAnswer })),
  pickContact: (contacts) =>
    showPicker<Contact>((onAnswer) => ({ type: 'contact', contacts, onAnswer })),
  pickFile,
  async shareFile(file) {
    if (file.mimeType === 'application/pdf') printHtml(String(file.content));
    else downloadFile(file);
  },
};
