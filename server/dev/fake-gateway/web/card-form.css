body {
  /* Leaves room for the focus ring inside the frame. */
  padding: 4px;
}
.card-number {
  position: relative;
}
.card-number > .ionicon {
  position: absolute;
  top: 44px;
  right: 14px;
  color: var(--text-secondary);
}
.field-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.bank {
  text-align: center;
}
.bank .badge {
  align-self: center;
}
.test-cards {
  padding: 10px 12px 2px;
  border: 1px dashed var(--input-border);
  border-radius: 16px;
  background: var(--surface);
}
.test-cards button {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 13px;
  cursor: pointer;
}
.ionicon {
  background: currentColor;
}
.alert-circle {
  mask: url('/icons/alert-circle.svg') center / contain no-repeat;
}
.card-outline {
  mask: url('/icons/card-outline.svg') center / contain no-repeat;
}
.lock-closed {
  mask: url('/icons/lock-closed.svg') center / contain no-repeat;
}
.shield-checkmark {
  mask: url('/icons/shield-checkmark.svg') center / contain no-repeat;
}
