/* Makes browser text and inputs behave as the phone's do. */
body {
  -webkit-font-smoothing: antialiased;
}
input,
textarea,
[aria-modal] :focus {
  outline: none;
}
textarea {
  field-sizing: content;
  resize: none;
}
* {
  scrollbar-width: none;
}
/* A covered screen keeps its layout, and so its scroll position, as it does on a phone. */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

.preview-shell {
  display: flex;
  gap: 40px;
  align-items: center;
  justify-content: center;
  width: 100%;
  background: #d9d8df;
  color: #131316;
  font:
    14px/20px system-ui,
    sans-serif;
}
.preview-shell iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #131316;
  border-radius: 44px;
  background: #131316;
}
.preview-panel {
  display: grid;
  gap: 12px;
  width: 240px;
  padding: 20px;
  border-radius: 18px;
  background: #fff;
}
.preview-panel h1 {
  font-size: 17px;
  font-weight: 700;
}
.preview-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.preview-panel :is(button, select),
.preview-camera > button {
  padding: 8px 12px;
  border-radius: 10px;
  background: #e8e8ed;
  color: #131316;
  cursor: pointer;
}
.preview-notice {
  margin: auto;
  padding: 32px;
  font:
    17px/24px system-ui,
    sans-serif;
  text-align: center;
}

.preview-camera {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 16px;
  background: #000;
  color: #fff;
  font:
    17px/24px system-ui,
    sans-serif;
}
.preview-camera div {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 4px;
  margin: 16px 0;
}
.preview-camera img {
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
  cursor: pointer;
}
