/* The console's frame: sidebar or tab bar, page header and columns. */
body {
  font-size: 14px;
  line-height: 20px;
}
main {
  min-width: 0;
  padding: 20px 16px calc(24px + env(safe-area-inset-bottom));
}
:where(.tab-bar) ~ main {
  padding-bottom: calc(104px + env(safe-area-inset-bottom));
}
a:active,
button:active {
  opacity: 0.6;
}
.caption {
  font-weight: 400;
}
.skip-link {
  position: fixed;
  top: -60px;
  z-index: 10;
  padding: 12px 16px;
  background: var(--background);
}
.skip-link:focus {
  top: 0;
}

.sidebar {
  display: none;
}
.tab-bar {
  position: fixed;
  inset: auto 12px calc(12px + env(safe-area-inset-bottom));
  z-index: 5;
  display: flex;
  max-width: 480px;
  height: 64px;
  margin: auto;
  padding: 6px;
  border-radius: 32px;
  background: var(--primary);
  box-shadow: 0 8px 24px rgb(3 93 249 / 30%);
}
.tab-bar a {
  display: flex;
  flex: 1 1 auto;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-width: 52px;
  padding: 0 4px;
  border-radius: 26px;
  color: #fff;
  font-size: 11px;
  line-height: 16px;
  text-decoration: none;
}
.tab-bar .ionicon {
  font-size: 17px;
}
.tab-bar [aria-current='page'] {
  background: #fff;
  color: var(--primary);
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px;
}
.page-title {
  display: flex;
  flex: 100 1 140px;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 12px;
  min-width: 0;
  padding-block: 7px 2px;
}
.page-title h1 {
  min-width: 0;
  text-wrap: balance;
}
.page-title p {
  width: 100%;
}
.icon-button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 1px solid var(--border);
  border-radius: 50%;
  background: none;
  color: var(--primary);
  font-size: 16px;
  cursor: pointer;
}
.text-button {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.actions .button {
  min-height: 44px;
  padding: 8px 16px;
  font-size: 14px;
  white-space: nowrap;
}
@media (max-width: 699px) {
  /* An action that wraps below the title takes the whole row. */
  .page-header > :is(.actions, .button),
  .page-header .actions .button {
    flex-grow: 1;
  }
  .page-header .actions:has(> :nth-child(2)) {
    display: grid;
    grid-template-columns: 1fr 1fr;
    width: 100%;
  }
  .page-header .actions > :nth-child(3):last-child {
    grid-column: 1 / -1;
  }
  .page-header .actions .button {
    padding-inline: 12px;
    line-height: 18px;
    white-space: normal;
  }
}
/* A lower opacity would take the label's contrast below 4.5:1. */
.button:hover:not(:active, :disabled) {
  opacity: 1;
  filter: brightness(0.95);
}
.button.danger-text {
  border-color: #fca5a5;
  color: var(--danger);
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}
.account {
  padding: 12px 16px 2px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--background);
}
.account strong {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.account form {
  display: flex;
  justify-content: space-between;
  gap: 8px;
}

@media screen and (min-width: 900px) {
  .console {
    display: grid;
    grid-template-columns: 248px minmax(0, 1fr);
    min-height: 100vh;
    background: linear-gradient(to right, var(--surface) 247px, var(--border) 247px 248px, #fff 0);
  }
  .console main {
    gap: 20px;
    max-width: 1320px;
    padding: 28px 36px 48px;
  }
  .console main.narrow {
    max-width: 680px;
  }
  .tab-bar {
    display: none;
  }
  .sidebar {
    position: sticky;
    top: 0;
    display: flex;
    flex-direction: column;
    gap: 20px;
    height: 100vh;
    padding: 32px 16px 16px;
    overflow-y: auto;
  }
  .sidebar .brand {
    padding: 0 12px;
    text-decoration: none;
  }
  .sidebar-links {
    flex: 1;
  }
  .sidebar-links a {
    display: flex;
    align-items: center;
    gap: 12px;
    height: 44px;
    padding: 0 16px;
    border-radius: 22px;
    color: var(--neutral);
    font-size: 15px;
    text-decoration: none;
  }
  .sidebar-links a:hover {
    background: var(--primary-tint);
  }
  .sidebar-links a[aria-current='page'] {
    background: var(--primary);
    color: #fff;
  }
}

@media screen and (min-width: 1100px) {
  .columns {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
    gap: 24px;
  }
}

@media print {
  .console main {
    padding: 0;
  }
  .skip-link {
    display: none;
  }
}
