.legal-section {
  margin-top: 4px;
}
.legal-section ul {
  margin: 0;
  padding-left: 20px;
}
.legal-section li::marker {
  color: var(--primary);
}
.legal-links {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
}
.legal-links a {
  flex: 1 1 auto;
}
