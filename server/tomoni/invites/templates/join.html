<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tomoni</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #faf7f3;
        --card: #ffffff;
        --inset: #f1ede7;
        --border: #eae5e0;
        --text: #241f2b;
        --text-secondary: #5c5661;
        --primary: #0e5f72;
        --on-primary: #ffffff;
        --primary-tint: #d4ebee;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0f1113;
          --card: #181a1d;
          --inset: #24272b;
          --border: #2c3035;
          --text: #e6e8ea;
          --text-secondary: #a8adb3;
          --primary: #89c6cd;
          --on-primary: #07303a;
          --primary-tint: #0a3a46;
        }
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        padding: 24px 16px;
        background: var(--background);
        color: var(--text-secondary);
        font: 0.9375rem/1.5 system-ui, sans-serif;
        text-align: center;
        word-break: auto-phrase;
      }
      main,
      section {
        display: grid;
        gap: 12px;
        width: 100%;
        max-width: 400px;
      }
      svg {
        margin: 0 auto 12px;
        border-radius: 28px;
        background: var(--primary-tint);
        fill: none;
        stroke: var(--primary);
        stroke-width: 5;
      }
      h1 {
        color: var(--text);
        font-size: 1.625rem;
        line-height: 1.3;
        text-wrap: balance;
      }
      a {
        margin: 12px 0;
        padding: 14px;
        border-radius: 14px;
        background: var(--primary);
        color: var(--on-primary);
        font-size: 1.0625rem;
        font-weight: 600;
        text-decoration: none;
      }
      a:active {
        opacity: 0.8;
      }
      section {
        padding: 20px;
        border: 1px solid var(--border);
        border-radius: 20px;
        background: var(--card);
      }
      h2,
      small {
        font-size: 0.8125rem;
      }
      code {
        padding: 12px;
        border-radius: 12px;
        background: var(--inset);
        color: var(--text);
        font: 700 1.625rem ui-monospace, monospace;
        letter-spacing: 0.12em;
        -webkit-user-select: all;
        user-select: all;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="96" height="96" viewBox="0 0 96 96" aria-hidden="true">
        <circle cx="38" cy="48" r="17" />
        <circle cx="58" cy="48" r="17" />
      </svg>
      {% if code %}
      <h1>{{ text.title }}</h1>
      <p>{{ text.introduction }}</p>
      <a href="tomoni://join/{{ code }}">{{ text.open_app }}</a>
      <section>
        <h2>{{ text.code_label }}</h2>
        <code>{{ code[:4] }} {{ code[4:] }}</code>
        <p>{{ text.help }}</p>
      </section>
      <small>{{ text.validity }}</small>
      {% else %}
      <h1>{{ text.invalid_title }}</h1>
      <p>{{ text.invalid_help }}</p>
      {% endif %}
    </main>
  </body>
</html>
