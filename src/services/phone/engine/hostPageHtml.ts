export const ENGINE_SCRIPT_ELEMENT_ID = 'engine-script';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; worker-src blob:";

/** The page in the hidden web view. It holds the engine as data, which `pageScript` starts. */
export function createHostPageHtml(pageScript: string, engineScript: string): string {
  // With "<" escaped, no text in the engine can end its element or open a comment.
  const engineJson = JSON.stringify(engineScript).replace(/</g, '\\u003c');
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<script type="application/json" id="${ENGINE_SCRIPT_ELEMENT_ID}">${engineJson}</script>
<script>${pageScript}</script>`;
}
