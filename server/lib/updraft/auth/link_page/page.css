:root { color-scheme: light dark; --ground: #fbfaf8; --ink: #17212b; --soft: #5f6b76; --accent: #0b6e75; --on-accent: #fff; }
@media (prefers-color-scheme: dark) {
  :root { --ground: #11171d; --ink: #e9eef2; --soft: #97a3ae; --accent: #5cc8cf; --on-accent: #0a2024; }
}
body { margin: 0; background: var(--ground); color: var(--ink); font: 17px/1.45 system-ui, sans-serif; }
main { max-width: 22rem; margin: 16vh auto 2rem; padding: 0 1.5rem; }
h1 { margin: 0 0 0.5rem; font-size: 1.7rem; line-height: 1.2; }
p { margin: 0 0 1.5rem; color: var(--soft); }
.brand { margin-bottom: 0.5rem; color: var(--accent); font-weight: 700; }
.aside { margin-top: 1.5rem; font-size: 0.9rem; }
.button { display: block; margin-top: 0.75rem; padding: 0.75rem; border: 1px solid var(--accent); border-radius: 12px; color: var(--accent); font-weight: 600; text-align: center; text-decoration: none; }
.button:active { opacity: 0.7; }
.primary { background: var(--accent); color: var(--on-accent); }
