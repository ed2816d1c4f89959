@import '../fonts.css';

body {
  margin: 0;
  background: #e2e8f0;
  color: #0f172a;
  font: 13px/1.4 Inter;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 16px;
}

iframe {
  border: 10px solid #0b1120;
  border-radius: 46px;
  box-shadow: 0 20px 50px #0f172a40;
}

fieldset {
  padding: 0;
  border: 0;
  display: grid;
  gap: 12px;
  width: 380px;
}

header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}

h1 {
  margin: 8px 0 0;
  font-size: 20px;
}

h2 {
  margin: 0;
  color: #566579;
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

a {
  color: #1d4ed8;
}

section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: white;
}

label {
  display: grid;
  grid-template-columns: 130px minmax(0, 1fr);
  align-items: center;
  justify-items: start;
  min-height: 26px;
}

button,
select {
  width: 100%;
  padding: 7px 10px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: #f8fafc;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button {
  font-weight: 600;
}

button:hover {
  background: #dbeafe;
}

.button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

[role='alert'] {
  margin: 0;
  color: #b91c1c;
}
