:root {
  color-scheme: light dark;
  --ground: light-dark(#e8eef2, #0b1120);
  --paper: light-dark(#fff, #1e293b);
  --line: light-dark(#cbd5e1, #475569);
  --quiet: light-dark(#475569, #cbd5e1);
  --bezel: light-dark(#1e293b, #475569);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

body {
  margin: 0;
  background: var(--ground);
}

h1,
h2,
h3,
p {
  margin: 0;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 10px 24px;
  background: var(--paper);
  border-bottom: 1px solid var(--line);
  & img {
    width: 40px;
    border-radius: 9px;
  }
  & h1 {
    font-size: 17px;
  }
  & .intro {
    flex: 1 0 auto;
  }
}

p,
small {
  color: var(--quiet);
  font-weight: normal;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: center;
  gap: 24px;
  padding: 12px 16px 32px;
}

section,
.children {
  display: grid;
  gap: 8px;
}

button,
select {
  padding: 5px 10px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--paper);
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

label,
.caption,
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
}

.caption {
  min-height: 32px;
  & h2 {
    flex: 1 0 auto;
    font-size: 15px;
  }
}

.settings {
  gap: 8px 16px;
  padding: 12px;
  border-radius: 12px;
  background: var(--paper);
}

iframe,
.tablet {
  border: 10px solid var(--bezel);
  border-radius: 28px;
  background: var(--paper);
}

.children {
  flex: 1 1 340px;
  gap: 24px;
  max-width: 640px;
  &:empty {
    display: none;
  }
}

.tablet {
  height: 540px;
  padding: 16px;
  overflow: auto;
}

.board {
  display: grid;
  gap: 10px;
  margin-top: 10px;
  & button {
    padding: 6px;
    border-radius: 14px;
    font-size: 16px;
    font-weight: 600;
    overflow-wrap: anywhere;
  }
  & img {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    margin-bottom: 4px;
    border-radius: 10px;
  }
}

.pairing {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  height: 100%;
  & strong {
    font-size: 44px;
    letter-spacing: 8px;
  }
}
