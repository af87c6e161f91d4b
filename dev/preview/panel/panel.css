@import '@fontsource-variable/inter';

:root {
  color-scheme: light dark;
  background: light-dark(#dde2e0, #202626);
  color: light-dark(#0d1514, #f4f7f6);
  accent-color: light-dark(#006e5e, #4adebb);
  font:
    13px/1.35 'Inter Variable',
    sans-serif;
}

body {
  margin: 0;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 16px 40px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 12px;
}

iframe {
  width: 390px;
  height: clamp(640px, 100vh - 44px, 780px);
  border: 10px solid #000;
  border-radius: 18px;
  background: #000;
}

iframe.landscape {
  width: 780px;
  height: 390px;
}

aside {
  width: 400px;
}

h1 {
  margin: 0;
  font-size: 20px;
  overflow-wrap: anywhere;
}

p {
  margin: 2px 0 0;
}

p[role='alert'] {
  color: light-dark(#c81e2d, #ff7378);
  font-weight: 600;
}

fieldset {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: end;
  gap: 5px 10px;
  margin: 10px 0 0;
  padding: 4px 0 0;
  border: 0;
}

legend {
  padding: 0;
  font-weight: 650;
}

label {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  font-size: 12px;
}

label.checkbox {
  min-height: 24px;
  display: flex;
  align-items: center;
  gap: 4px;
  font-size: inherit;
}

button,
select,
input[type='number'] {
  box-sizing: border-box;
  height: 28px;
  padding: 0 8px;
  border: 1px solid light-dark(#7c8886, #74817f);
  border-radius: 7px;
  background: light-dark(#fff, #171c1c);
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
  font-weight: 600;
}

button:active {
  opacity: 0.6;
}

ol {
  grid-column: 1 / -1;
  height: 92px;
  margin: 0;
  padding: 6px 10px;
  overflow-y: auto;
  border-radius: 7px;
  background: light-dark(#fff, #171c1c);
  list-style: none;
}

time {
  display: inline-block;
  min-width: 40px;
  color: light-dark(#54605e, #a2afac);
  font-variant-numeric: tabular-nums;
}
