:root {
  color-scheme: dark;
  --background: #04111a;
  --surface: #112a35;
  --line: #24434f;
  --text: #eef5f8;
  --muted: #9fb4be;
  --accent: #f7a71b;
}
* {
  box-sizing: border-box;
}
body {
  display: flex;
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 system-ui,
    sans-serif;
}
a {
  color: inherit;
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
nav {
  position: sticky;
  top: 0;
  flex: 0 0 260px;
  height: 100vh;
  padding: 12px;
  overflow-y: auto;
  border-right: 1px solid var(--line);
}
nav h2,
nav a {
  display: block;
  margin: 0;
  padding: 7px 12px;
  border-radius: 8px;
  font-size: 1em;
}
nav [aria-current] {
  background: var(--accent);
  color: var(--background);
  font-weight: 600;
}
mark {
  padding: 1px 7px;
  border-radius: 6px;
  background: #ff9c8a;
  font-size: 0.8em;
}
main {
  flex: 1;
  min-width: 0;
  max-width: 980px;
  padding: 20px 32px 48px;
}
h1,
h3 {
  margin: 0;
}
h3 {
  font-size: 1em;
}
main > p {
  margin: 4px 0 14px;
  color: var(--muted);
}
main > [role='status'] {
  color: var(--accent);
}
section,
details {
  margin-top: 16px;
  padding: 16px 20px;
  border-radius: 14px;
  background: var(--surface);
}
section {
  display: grid;
  grid-template-columns: 90px 1fr;
  gap: 12px;
  align-items: center;
}
section div,
form,
li {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
button,
select,
input {
  height: 36px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--background);
  font: inherit;
}
input {
  flex: 1;
  min-width: 0;
}
button,
summary {
  cursor: pointer;
}
button:hover {
  border-color: var(--accent);
}
summary {
  font-size: 1.1em;
  font-weight: 600;
}
ul {
  margin: 12px 0 0;
  padding: 0;
}
li {
  padding: 9px 0;
  border-top: 1px solid var(--line);
}
li div {
  flex: 1 1 280px;
}
small {
  display: block;
  color: var(--muted);
}
.inactive a {
  color: var(--muted);
  text-decoration: line-through;
}
@media (max-width: 720px) {
  body {
    display: block;
  }
  nav {
    position: static;
    height: 180px;
  }
  main {
    padding: 16px;
  }
}
