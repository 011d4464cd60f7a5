/* The printable QR card. Every size is in em, so that the font size alone scales the card. */
.qr-card {
  display: flex;
  flex-direction: column;
  align-self: center;
  justify-content: space-between;
  width: 25em;
  height: 37.5em;
  padding: 1.5em;
  border-radius: 1.5em;
  background:
    radial-gradient(circle at 95% 0, rgb(255 255 255 / 10%) 9em, transparent 9.05em), var(--primary);
  color: #fff;
  font-size: min(16px, (100vw - 32px) / 25);
  print-color-adjust: exact;
  -webkit-print-color-adjust: exact;
}
.qr-card :is(h1, h2, p, .brand) {
  line-height: 1.2;
}
.qr-card .brand {
  color: inherit;
  font-size: 1.25em;
}
.qr-card h1 {
  font-size: 2em;
}
.qr-card header p {
  margin-top: 0.3em;
  font-size: 1.2em;
}
.qr-card-code {
  padding: 0.25em 1em 1.1em;
  border-radius: 1em;
  background: var(--background);
  color: var(--text);
  text-align: center;
}
.qr-card-code img {
  display: block;
  width: 18em;
  height: 18em;
  margin: 0 auto;
}
.qr-card-code h2 {
  font-size: 1.25em;
}
.qr-card-code p {
  margin-top: 0.3em;
  color: var(--text-secondary);
  font-size: 0.85em;
}

@media print {
  .customer-header,
  .customer-footer {
    display: none;
  }
  .qr-card {
    font-size: 4mm;
    break-inside: avoid;
  }
}
