@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url(regular.woff2);
}
@font-face {
  font-family: Poppins;
  font-weight: 700;
  font-display: swap;
  src: url(bold.woff2);
}

:root {
  --page: #f8fafc;
  --card: #fff;
  --inset: #f8fafc;
  --text: #1e293b;
  --secondary: #475569;
  --quiet: #64748b;
  --accent: #7c3aed;
  --on-accent: #fff;
  --wash: #8b5cf624;
  --error: #dc2626;
  --hairline: #e2e8f0;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f0f0f;
    --card: #1f1f1f;
    --inset: #2a2a2a;
    --text: #fff;
    --secondary: #e5e5e5;
    --quiet: #b3b3b3;
    --accent: #bb86fc;
    --on-accent: #0f0f0f;
    --error: #f87171;
    --hairline: #333;
  }
}

* {
  box-sizing: border-box;
}

body {
  min-height: 100dvh;
  margin: 0;
  padding: 32px 20px;
  background:
    radial-gradient(140% 260px at 20% 0, var(--wash) 99.6%, transparent) no-repeat,
    var(--page);
  color: var(--text);
  font:
    15px/1.5 Poppins,
    system-ui,
    sans-serif;
}

header,
main {
  max-width: 440px;
  margin: 0 auto;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  margin-bottom: 24px;
  font-size: 22px;
  font-weight: 700;
  letter-spacing: -0.5px;
}

main {
  padding: 28px 24px 20px;
  border: 1px solid var(--hairline);
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 4px 16px #00000012;
}

h1 {
  margin: 0 0 8px;
  font-size: 26px;
  line-height: 1.25;
  letter-spacing: -0.5px;
}

p {
  margin: 0 0 20px;
  color: var(--secondary);
  overflow-wrap: anywhere;
}

label {
  display: block;
  margin-bottom: 8px;
  font-size: 13px;
  font-weight: 700;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border: 1.5px solid var(--hairline);
  border-radius: 14px;
  background: var(--inset);
  color: inherit;
  font: inherit;
  font-size: 16px;
}

input::placeholder {
  color: var(--quiet);
}

input[aria-invalid] {
  border-color: var(--error);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

input:focus-visible {
  outline-offset: -2px;
}

#code {
  font-size: 26px;
  font-weight: 700;
  letter-spacing: 0.35em;
  text-align: center;
}

#problem {
  margin: 8px 0 0;
  color: var(--error);
  font-size: 13px;
}

button {
  width: 100%;
  margin-top: 20px;
  padding: 16px;
  border: 0;
  border-radius: 20px;
  background: var(--accent);
  box-shadow: 0 6px 16px #7c3aed40;
  color: var(--on-accent);
  font: inherit;
  font-size: 16px;
  font-weight: 700;
  cursor: pointer;
}

button:active,
a:active {
  opacity: 0.8;
}

.quiet {
  display: block;
  margin-top: 8px;
  padding: 12px;
  background: none;
  box-shadow: none;
  color: var(--accent);
  font-size: 14px;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

a.quiet {
  margin-top: 0;
}

.small {
  margin: 16px 0 4px;
  color: var(--quiet);
  font-size: 13px;
  text-align: center;
}
