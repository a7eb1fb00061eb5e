import { z } from 'zod';
import { NOTES_TEXT } from '../../constants/text/notesText';

const AUTHOR_SCHEMA = z.string().trim().min(1, NOTES_TEXT.authorRequired);

export const NOTE_FORM_SCHEMA = z.object({
  title: z.string().trim().min(1, NOTES_TEXT.titleRequired),
  description: z.string().trim(),
  status: z.string(),
  priority: z.string(),
  author: AUTHOR_SCHEMA,
});

export const COMMENT_FORM_SCHEMA = z.object({
  text: z.string().trim().min(1, NOTES_TEXT.commentRequired),
  author: AUTHOR_SCHEMA,
});
