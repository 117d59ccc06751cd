/* The colours and shapes are those of src/theme. System fonts keep each page to one request. */
:root {
  --primary: #0d1b3d;
  --accent: #fbb117;
  --border: #e2e8f0;
  --muted: #475569;
  --danger: #991b1b;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 32rem;
  margin: auto;
  padding: 16px;
  background: #f4f7fc;
  color: #0f172a;
  font:
    1.0625rem/1.55 Inter,
    system-ui,
    'Noto Sans Devanagari',
    sans-serif;
  overflow-wrap: anywhere;
}
header,
footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
}
header strong {
  flex: 1 0 auto;
  font-size: 1.375rem;
}
footer {
  justify-content: space-around;
  margin-top: 16px;
  font-size: 0.875rem;
}
footer a {
  padding: 14px 0;
  color: var(--muted);
}
main,
.card {
  display: grid;
  gap: 12px;
}
main > p,
li {
  color: #334155;
}
h1 {
  margin-top: 20px;
  font-size: 1.75rem;
  line-height: 1.35;
}
h2 {
  font-size: 1.125rem;
}
ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
  font-size: 1rem;
}
label {
  font-weight: 600;
}
input {
  width: 100%;
  min-height: 54px;
  padding: 0 16px;
  border: 1.5px solid #64748b;
  border-radius: 14px;
  font: inherit;
  font-size: 1.375rem;
  font-weight: 600;
}
:focus-visible {
  outline: 3px solid #1e40af;
  outline-offset: 2px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: #fff;
}
.language {
  padding: 11px 18px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: #fff;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.highlight {
  padding: 20px;
  border-radius: 20px;
  background: radial-gradient(
    circle at 100% 0,
    var(--accent) 44px,
    #3d3935 45px 68px,
    var(--primary) 69px
  );
  color: #cbd5e1;
  font-size: 0.9375rem;
}
.code {
  color: #fff;
  font-size: 2.25rem;
  letter-spacing: 0.08em;
  user-select: all;
}
.button {
  display: grid;
  place-items: center;
  min-height: 54px;
  padding: 8px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: #fff;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.secondary {
  border: 1px solid #cbd5e1;
  background: #fff;
  color: var(--primary);
}
.danger {
  background: var(--danger);
}
.consent {
  display: flex;
  gap: 12px;
  padding: 4px 0;
  font-size: 1rem;
  font-weight: 400;
}
.consent input {
  flex: none;
  width: 28px;
  height: 28px;
  min-height: 0;
  accent-color: var(--danger);
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: #fef3c7;
  color: #92400e;
  font-size: 1rem;
}
.error {
  background: #fee2e2;
  color: var(--danger);
}
.success {
  background: #dcfce7;
  color: #166534;
}
