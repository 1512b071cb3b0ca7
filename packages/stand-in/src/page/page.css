:root {
  color-scheme: light dark;
  --ground: light-dark(#f2f3f5, #111216);
  --card: light-dark(#fff, #1e2026);
  background: var(--ground);
  font: 16px/1.4 system-ui;
}
body {
  max-width: 600px;
  margin: 16px auto;
  padding: 0 16px;
}
section {
  display: grid;
  grid-template-columns: 100%;
  gap: 8px;
  margin-top: 12px;
  padding: 14px;
  border-radius: 14px;
  background: var(--card);
}
h1,
p {
  margin: 0 0 8px;
}
input,
select,
textarea,
button {
  box-sizing: border-box;
  min-height: 44px;
  padding: 10px;
  border: 1px solid gray;
  border-radius: 10px;
  background: var(--card);
  font: inherit;
}
label,
button {
  font-weight: 600;
}
button:active,
button:disabled {
  opacity: 0.6;
}
/* What only the other channel can do. */
.messenger .social_dm,
.social_dm .messenger {
  display: none;
}
.problem {
  position: sticky;
  top: 0;
  background: var(--ground);
  color: light-dark(#b3261e, #ff9a92);
}
#chat {
  height: max(180px, 28vh);
  margin: 0;
  padding: 0 10px;
  overflow-y: auto;
  border-radius: 10px;
  background: var(--ground);
  list-style: none;
}
li {
  width: fit-content;
  max-width: 80%;
  margin-block: 8px;
  padding: 8px 12px;
  border-radius: 14px;
  background: var(--card);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
li > * {
  display: block;
  max-width: 100%;
  max-height: 140px;
}
.client {
  margin-left: auto;
}
.client,
#send {
  background: #0b62d6;
  color: #fff;
}
