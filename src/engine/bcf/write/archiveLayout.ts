import type { StoredFile } from '../../worker/jobContext';
import type { BcfAttachment, BcfReference } from '../bcfTopic';

export interface OutputEntry {
  name: string;
  /** XML text, or a file to copy. */
  content: string | StoredFile;
}

/** Adds an attachment to the archive, and returns the text that references it. */
export type AddReference = (reference: BcfReference) => string;

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const RESERVED_NAME_PATTERN = /^(markup\.bcf|viewpoint\.bcfv|\.*)$/i;

/** The entries of the archive that is being written. No two have the same name. */
export class ArchiveLayout {
  private readonly entriesByName = new Map<string, OutputEntry>();

  listEntries(): OutputEntry[] {
    return [...this.entriesByName.values()];
  }

  addXml(name: string, rootXml: string): void {
    this.entriesByName.set(name.toLowerCase(), {
      name,
      content: `${XML_DECLARATION}\n${rootXml}\n`,
    });
  }

  /** Returns the attachment's path relative to the topic's directory. */
  addAttachment(topicGuid: string, attachment: BcfAttachment): string {
    const directory = attachment.isShared ? '' : `${topicGuid}/`;
    const preferredName = attachment.fileName.replace(/[\\/:]/g, '_');
    let fileName = preferredName;
    for (let copyNumber = 2; !this.canUseName(directory, fileName, attachment); copyNumber++) {
      fileName = `${copyNumber}-${preferredName}`;
    }
    const name = directory + fileName;
    this.entriesByName.set(name.toLowerCase(), { name, content: attachment });
    return attachment.isShared ? `../${fileName}` : fileName;
  }

  private canUseName(directory: string, fileName: string, file: StoredFile): boolean {
    if (RESERVED_NAME_PATTERN.test(fileName)) return false;
    const content = this.entriesByName.get((directory + fileName).toLowerCase())?.content;
    return content === undefined || (typeof content !== 'string' && content.path === file.path);
  }
}
