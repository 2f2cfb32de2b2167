.preview,
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
}

.phone {
  position: relative;
  flex-direction: column;
  overflow: clip;
  min-height: 0;
}

@media (min-width: 760px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #d9d6cf;
  }

  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 24px);
    border-radius: 44px;
    box-shadow: 0 12px 40px rgb(0 0 0 / 25%);
  }
}

/* Desktop browsers report no safe area. This gives the element that measures it a phone's. */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 24px !important;
}

@media (max-height: 600px) {
  body > div[style*='safe-area-inset'] {
    padding: 20px 0 0 !important;
  }
}

.panel {
  box-sizing: border-box;
  width: 300px;
  max-height: calc(100vh - 24px);
  overflow-y: auto;
  padding: 4px 20px 16px;
  border-radius: 20px;
  background: #fff;
  color: #16191f;
  font:
    13px/18px system-ui,
    sans-serif;
}

.panel h2 {
  margin: 16px 0 4px;
  font-size: 14px;
}

.panel p {
  margin: 0 0 4px;
  color: #535862;
}

.panel button,
.panel select {
  margin: 4px 4px 0 0;
  padding: 5px 9px;
  border: 1px solid #cfcabd;
  border-radius: 8px;
  background: #f6f3ec;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel label {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}

.panel select {
  width: 136px;
}
