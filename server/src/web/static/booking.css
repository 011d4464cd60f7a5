/* The payment, status and voucher pages. */
.summary {
  padding: 0;
  overflow: hidden;
}
.summary-photo {
  display: block;
  width: 100%;
  aspect-ratio: 2.6;
  background: var(--primary-tint);
  object-fit: cover;
}
.summary-body {
  padding: 12px 14px;
}
.summary-body h1 {
  font-size: 18px;
  line-height: 24px;
}
.summary-body dl {
  margin-top: 6px;
}
.summary-body dt {
  font-size: 14px;
}
/* An amount never breaks; its label wraps instead. */
.summary .detail-row dt {
  flex: initial;
  max-width: none;
}
.summary .detail-row dd {
  flex: none;
}
.summary-total {
  margin-top: 6px;
  padding-top: 10px;
  border-top: 1px solid var(--border);
  font-size: 18px;
}
.summary-total dt {
  color: inherit;
  font-size: 16px;
  font-weight: 600;
}
@media (max-height: 600px) {
  /* Keeps the card form's first field on the first screen. */
  .summary-photo {
    aspect-ratio: 4;
  }
}

.card-form {
  /* The form has a gutter of its own for focus rings. */
  width: calc(100% + 8px);
  /* For a gateway whose form does not report its height. */
  height: 480px;
  margin: -4px;
  border: 0;
  scroll-margin-top: 12px;
}
.form-skeleton {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  animation: pulse 1s ease-in-out infinite alternate;
}
.form-skeleton span {
  height: 50px;
  margin-top: 28px;
  border-radius: 12px;
  background: var(--neutral-tint);
}
.form-skeleton span:first-child {
  grid-column: span 2;
}
.form-skeleton span:last-child {
  grid-column: span 2;
  margin-top: 4px;
  border-radius: 26px;
}
.form-failure {
  text-align: center;
}
.form-failure .badge {
  align-self: center;
}
.policy summary {
  margin-bottom: -13px;
  padding: 13px 0;
  color: var(--primary);
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}
.policy summary::-webkit-details-marker {
  display: none;
}
.policy .ionicon {
  margin-left: 4px;
  vertical-align: -4px;
}
.policy[open] .ionicon {
  rotate: 180deg;
}
.policy[open] summary {
  margin-bottom: -8px;
}

.spinner {
  width: 72px;
  height: 72px;
  margin: 8px;
  border: 6px solid var(--primary-tint);
  border-top-color: var(--primary);
  border-radius: 50%;
  animation: spin 1s linear infinite;
}

.voucher {
  padding: 14px;
  border-radius: 24px;
  background: var(--primary);
}
.voucher.inactive {
  background: var(--neutral);
}
.voucher header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 2px 4px 14px;
  color: #fff;
  font-size: 14px;
  line-height: 20px;
}
.voucher header div {
  min-width: 0;
}
.voucher h1 {
  font-size: 20px;
  line-height: 26px;
}
.ticket {
  border-radius: 16px;
  background: var(--background);
}
.ticket .detail-row dt {
  max-width: 40%;
}
.ticket-code {
  padding: 14px 0;
  border-bottom: 2px dashed var(--border);
  font-size: 20px;
  font-weight: 600;
  letter-spacing: 3px;
  line-height: 26px;
  text-align: center;
}
.ticket-code img {
  display: block;
  max-width: 100%;
  height: auto;
  margin: -12px auto -8px;
}
.voucher-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.voucher-actions .button {
  flex: 1 1 auto;
  gap: 6px;
  padding: 8px 10px;
}
.packing-list {
  margin: 0;
  padding-left: 20px;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
@media (prefers-reduced-motion: reduce) {
  .spinner,
  .form-skeleton {
    animation: none;
  }
}

@media print {
  body.customer-page {
    max-width: 640px;
    padding: 0;
  }
  /* Browsers omit backgrounds from a print, which would leave white text on white paper. */
  .voucher,
  .voucher.inactive {
    border: 1px solid var(--text);
    background: none;
    break-inside: avoid;
  }
  .voucher header {
    color: inherit;
  }
  .voucher .badge {
    display: none;
  }
  .ticket {
    display: grid;
    grid-template-columns: 220px 1fr;
    align-items: center;
  }
  .ticket-code {
    border: 0;
  }
}
