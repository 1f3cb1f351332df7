:root {
  --background: #e6e1da;
  --card: #ffffff;
  --text: #241f2b;
  --secondary-text: #5c5661;
  --primary: #0e5f72;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #24272b;
    --card: #181a1d;
    --text: #e6e8ea;
    --secondary-text: #a8adb3;
    --primary: #89c6cd;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Inter and Noto Sans are close to the phones' system fonts, which a desktop does not have. */
* {
  font-family: Inter, 'Noto Sans CJK JP', system-ui, sans-serif !important;
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.desktop {
  display: flex;
  flex: 1 0 auto;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 16px;
  background: var(--background);
  color: var(--text);
}

.phone {
  flex: none;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 20px;
  box-shadow: 0 12px 48px rgb(0 0 0 / 20%);
}

.panel {
  width: 300px;
}

.panel h2 {
  margin: 28px 0 8px;
  font-size: 15px;
}

.panel p,
.card span {
  color: var(--secondary-text);
  font-size: 13px;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

.card {
  display: grid;
  box-sizing: border-box;
  width: 100%;
  margin-bottom: 8px;
  padding: 12px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--card);
  color: var(--primary);
  font-size: 15px;
  text-align: left;
  text-decoration: none;
}

.notifications {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
}

.notification {
  position: relative;
}

.notification .card {
  padding-right: 44px;
  box-shadow: 0 4px 24px rgb(0 0 0 / 30%);
  cursor: pointer;
}

.notification .dismiss {
  position: absolute;
  top: 0;
  right: 0;
  width: 44px;
  height: 44px;
  border: 0;
  background: none;
  color: var(--secondary-text);
  font-size: 20px;
  cursor: pointer;
}

.picker {
  padding: 12px 16px;
  border: 1px solid;
  border-radius: 12px;
  font-size: 20px;
}
