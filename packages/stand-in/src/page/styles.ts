export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --ground: #f2f3f5; --card: #fff; --ink: #16181d; --soft: #565d6b; --line: #868d9a;
  --accent: #0b62d6; --danger: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #111216; --card: #1e2026; --ink: #f0f1f4; --soft: #a9afbc; --line: #6d7482;
    --accent: #1f6fe0; --danger: #ff9a92;
  }
}
* { box-sizing: border-box; margin: 0; min-width: 0; }
[hidden] { display: none !important; }
body { background: var(--ground); color: var(--ink); font: 16px/1.4 system-ui, sans-serif; }
main { max-width: 600px; margin: auto; padding: 16px; }
main, #workspace, .card { display: grid; gap: 12px; }
h1 { font-size: 24px; }
header p, section p { color: var(--soft); font-size: 14px; }
.card { background: var(--card); border-radius: 14px; padding: 14px; }
p.card { display: block; }
.pair { display: grid; grid-template-columns: repeat(auto-fit, minmax(220px, 1fr)); gap: 12px; }
.row { display: grid; grid-template-columns: 1fr auto; gap: 12px; align-items: end; }
.buttons { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
#chat a { display: block; color: inherit; }
label { display: block; margin-bottom: 4px; font-size: 14px; font-weight: 600; }
input, select, textarea, button, ::file-selector-button {
  min-height: 44px; padding: 10px 12px; border: 1px solid var(--line); border-radius: 10px;
  background: var(--card); color: inherit; font: inherit;
}
input, select, textarea { display: block; width: 100%; resize: vertical; }
input[type='file'] { padding: 0; border: 0; font-size: 14px; }
::file-selector-button { margin-right: 8px; }
::placeholder { color: var(--soft); }
button, ::file-selector-button { font-weight: 600; cursor: pointer; }
button:active, button:disabled { opacity: 0.6; }
.primary { padding-inline: 24px; border: 0; background: var(--accent); color: #fff; }
.problem { color: var(--danger); font-weight: 600; }
#chat {
  display: flex; flex-direction: column; gap: 8px; height: max(180px, 28vh); padding: 10px;
  overflow-y: auto; border-radius: 10px; background: var(--ground); list-style: none;
}
#chat:empty::before { content: 'Your messages and the replies appear here.'; margin: auto; color: var(--soft); font-size: 14px; }
#chat li { max-width: 85%; padding: 8px 12px; border-radius: 14px; white-space: pre-wrap; overflow-wrap: anywhere; }
#chat .client { align-self: flex-end; background: var(--accent); color: #fff; }
#chat .business { align-self: flex-start; background: var(--card); }
#chat img { display: block; height: 140px; max-width: 100%; margin-block: 4px; border-radius: 8px; object-fit: cover; }
#chat .problem { font-size: 13px; }
`;
