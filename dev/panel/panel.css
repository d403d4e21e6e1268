.preview-page {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  height: 100%;
  padding: 16px;
  box-sizing: border-box;
  background: #e9ebef;
}

.preview-phone {
  box-sizing: content-box;
  flex: none;
  width: 390px;
  height: min(844px, 100% - 20px);
  border: 10px solid #14171c;
  border-radius: 36px;
  background: #fff;
  box-shadow: 0 16px 48px rgba(20, 23, 28, 0.25);
}

.preview-side {
  width: min(680px, 100% - 450px);
  max-height: 100%;
  overflow-y: auto;
}

.panel-tab {
  position: fixed;
  top: 30%;
  right: 0;
  z-index: 100001;
  width: 16px;
  height: 48px;
  padding: 0;
  border: 0;
  border-radius: 8px 0 0 8px;
  background: rgba(20, 23, 28, 0.5);
  color: #fff;
  cursor: pointer;
}

.panel-drawer {
  position: fixed;
  inset: 0 0 0 auto;
  z-index: 100000;
  width: min(340px, 100%);
  padding: 12px 20px 12px 12px;
  box-sizing: border-box;
  overflow-y: auto;
  background: #e9ebef;
  box-shadow: 0 0 24px rgba(20, 23, 28, 0.3);
}

.panel {
  columns: 300px;
  column-gap: 12px;
  color: #14171c;
  font: 13px/18px Inter-Regular;
}

.panel header {
  column-span: all;
  margin-bottom: 12px;
}

.panel h1 {
  margin: 0;
  font: 18px/26px Inter-Bold;
}

.panel p {
  margin: 0;
  color: #5b616e;
}

.panel section {
  display: grid;
  gap: 6px;
  margin-bottom: 12px;
  padding: 14px;
  break-inside: avoid;
  border-radius: 12px;
  background: #fff;
}

.panel h2 {
  display: flex;
  justify-content: space-between;
  margin: 0 0 2px;
  font: 14px/20px Inter-SemiBold;
}

.panel output {
  color: #5b616e;
  font: 13px/20px Inter-Regular;
  font-variant-numeric: tabular-nums;
}

.panel-row,
.panel-buttons {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 6px;
  min-height: 28px;
}

.panel button {
  padding: 7px 6px;
  border: 0;
  border-radius: 8px;
  background: #eaf3ff;
  color: #0a4fab;
  font: 12px/18px Inter-SemiBold;
  white-space: nowrap;
  cursor: pointer;
}

.panel button:active {
  background: #d8e9ff;
}

.panel-buttons button {
  flex: auto;
}

.panel select,
.panel input[name='text'] {
  height: 30px;
  padding: 0 8px;
  border: 1px solid #c4c8d0;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}

.panel input[name='text'] {
  flex: 1;
  width: 0;
}

.panel input {
  accent-color: #0b63d6;
}

.panel input[type='checkbox'] {
  width: 16px;
  height: 16px;
}

.panel a {
  color: #0a4fab;
}

.panel code {
  color: #14171c;
  font: inherit;
  user-select: all;
}
