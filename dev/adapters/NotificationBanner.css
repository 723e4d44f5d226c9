.notification {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  display: flex;
  border-radius: 22px;
  background: light-dark(#ffffff, #2c3438);
  box-shadow: 0 12px 36px rgb(0 0 0 / 28%);
  color-scheme: light dark;
  transition: translate 220ms ease-out;

  @starting-style {
    translate: 0 -150%;
  }

  button {
    border: none;
    background: none;
    color: var(--text-color);
    cursor: pointer;
  }
}

.notification-content {
  display: grid;
  flex: 1;
  grid-template-columns: auto 1fr;
  column-gap: 12px;
  align-items: center;
  padding: 14px 0 14px 14px;
  font:
    15px/20px BricolageGrotesque-Regular,
    sans-serif;
  text-align: start;
  text-rendering: inherit;

  img {
    grid-row: span 2;
    border-radius: 9px;
  }

  strong {
    font-family: BricolageGrotesque-SemiBold, sans-serif;
    font-weight: normal;
  }
}

.notification-dismiss {
  width: 48px;
  font: 22px BricolageGrotesque-Regular;
}
