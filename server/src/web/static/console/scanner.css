/* The camera and the full-screen result of a scan. */
.camera {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 20px;
  height: min(340px, 44vh);
  min-height: 260px;
  overflow: hidden;
  border-radius: 24px;
  background: var(--text);
}
.camera video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.viewfinder {
  position: relative;
  display: grid;
  place-items: center;
  width: 140px;
  height: 140px;
  border: 3px solid #fff;
  border-radius: 28px;
  color: var(--input-border);
  font-size: 60px;
}
video:not([hidden]) + .viewfinder {
  width: 220px;
  height: 220px;
  box-shadow: 0 0 0 400px rgb(17 24 39 / 40%);
  color: transparent;
}
#pending-status {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: var(--text);
  color: #fff;
  font-size: 24px;
  font-weight: 700;
}
.code-entry {
  display: flex;
  align-items: end;
  gap: 8px;
  scroll-margin-bottom: 96px;
}
.code-entry .field {
  flex: 1;
}

.scan-result {
  position: fixed;
  inset: 0;
  z-index: 20;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 24px 16px;
  overflow-y: auto;
  border: 0;
  background: var(--result-color);
  color: #fff;
  text-align: center;
}
.scan-result[open] {
  display: flex;
}
.scan-result.success {
  --result-color: var(--success);
}
.scan-result.warning {
  --result-color: #b45309;
}
.scan-result.danger {
  --result-color: var(--danger);
}
.scan-result > .stack {
  width: 100%;
  max-width: 440px;
  margin: auto;
}
.scan-result .badge {
  align-self: center;
  background: #fff;
  color: var(--result-color);
  font-size: 56px;
}
.scan-result .ionicon-stroke-width {
  stroke-width: 56px;
}
.scan-result h2 {
  font-size: 38px;
  line-height: 44px;
}
.scan-result p {
  font-size: 18px;
  line-height: 24px;
}
.scan-result .card {
  border: 0;
  border-radius: 20px;
  color: var(--text);
  text-align: left;
}
.scan-result .detail-row {
  align-items: baseline;
}
.scan-result dd {
  font-size: 18px;
  line-height: 24px;
}
.scan-result .button {
  width: 100%;
  background: #fff;
  color: var(--result-color);
  outline-color: #fff;
}
.scan-result .button.outline {
  border-color: #fff;
  background: none;
  color: #fff;
}

@media (max-height: 700px) {
  .scan-result {
    padding-block: 12px;
  }
  .scan-result > .stack {
    gap: 12px;
  }
  .scan-result .card {
    padding-block: 12px;
  }
  .scan-result .badge {
    font-size: 32px;
  }
  .scan-result h2 {
    font-size: 30px;
    line-height: 30px;
  }
  .scan-result .detail-row {
    padding-block: 2px;
  }
  .camera {
    gap: 12px;
    height: 190px;
    min-height: 0;
  }
  video[hidden] + .viewfinder {
    width: 96px;
    height: 96px;
    font-size: 40px;
  }
}
