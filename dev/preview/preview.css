@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

:root {
  color-scheme: light dark;
  font-family: Inter, sans-serif;
}

html,
body,
#root,
.phone {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: light-dark(#f7f6fb, #110f24);
}

* {
  scrollbar-width: none;
}

[tabindex='-1'] {
  outline: none;
}

.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: clip;
}

.controls {
  display: none;
}

.visually-hidden {
  position: absolute;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.picker {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 16px 0;
  color-scheme: light;
}

.picker.dark {
  color-scheme: dark;
}

.picker input {
  flex: 1;
  min-height: 56px;
  padding: 0 20px;
  border: 0;
  border-radius: 28px;
  background: light-dark(#f1f0f9, #2a2750);
  color: light-dark(#1d1a49, #f1f0f9);
  font: 500 18px Inter;
}

@media (min-width: 700px) {
  body {
    background: light-dark(#dedbec, #08071a);
  }

  #root {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
  }

  .phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 44px;
    box-shadow: 0 0 0 6px light-dark(#1d1a49, #2a2750);
  }

  .controls {
    display: grid;
    gap: 12px;
    width: 180px;
    color: light-dark(#1d1a49, #f1f0f9);
    font-size: 13px;
  }

  .controls label {
    display: grid;
    gap: 4px;
  }

  .controls select {
    padding: 8px;
    border: 0;
    border-radius: 12px;
    font: inherit;
  }
}
