import './textCodecGlobals';
import { renderPreview } from './renderPreview';

// targets/preview/PreviewProvider.swift calls this global.
Object.assign(globalThis, { renderPreview });
