:root {
  color-scheme: light dark;
}
.desk {
  display: flex;
  flex: 1;
  min-width: 0;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: light-dark(#dfe3e9, #1d2026);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.phone {
  position: relative;
  display: flex;
  width: 390px;
  height: min(844px, 100%);
  overflow: hidden;
  border-radius: 28px;
  box-shadow:
    0 0 0 1px #8884,
    0 20px 60px #0003;
}
/* The notch and the home bar. */
@media (min-height: 740px) {
  .phone::before,
  .phone::after {
    content: '';
    position: absolute;
    z-index: 1;
    left: calc(50% - 70px);
    width: 140px;
    pointer-events: none;
  }
  .phone::before {
    height: 32px;
    border-radius: 0 0 18px 18px;
    background: black;
    box-shadow: 0 0 0 1px #8884;
  }
  .phone::after {
    bottom: 8px;
    height: 5px;
    border-radius: 3px;
    background: #808080;
  }
}
/* A phone has none of these browser defaults. */
.phone :is(input, textarea) {
  min-width: 0;
  outline: none;
}
.phone select {
  border: 0;
}

.panel {
  display: grid;
  gap: 10px;
  align-content: start;
  box-sizing: border-box;
  width: 320px;
  max-height: 100%;
  overflow: auto;
}
.panel :is(h1, h2, p) {
  margin: 0;
}
.panel h1 {
  font-size: 20px;
}
.panel h2 {
  margin-top: 10px;
  font-size: 14px;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.panel :is(input, select) {
  width: 55%;
}
.panel :is(button, select),
.camera button {
  padding: 8px 12px;
  border: 1px solid #8886;
  border-radius: 10px;
  background: Canvas;
  font: inherit;
  cursor: pointer;
}
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.opener {
  display: none;
}
.tab {
  position: fixed;
  z-index: 2;
  top: 0;
  padding: 0 12px;
  border: 0;
  border-radius: 0 0 6px 6px;
  background: #5b6470;
  color: white;
  font: 10px/14px system-ui;
}

.camera {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
}
.camera canvas {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.camera canvas.lit {
  filter: brightness(1.5);
}
.camera button {
  position: relative;
}

.pager {
  position: absolute;
  inset: 0;
  overflow: clip;
  user-select: none;
}
.pager,
.pager * {
  touch-action: pan-y;
}
.track {
  position: relative;
  display: flex;
  height: 100%;
}
.page {
  position: relative;
  flex: 0 0 100%;
}
.track.glides {
  transition: left 200ms ease-out;
}

.alert {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0006;
  text-align: center;
}
.alert > div {
  width: 270px;
  border-radius: 14px;
  background: light-dark(#f4f4f4, #2b2b2d);
}
.alert h2 {
  margin: 18px 16px 4px;
  font-size: 17px;
  overflow-wrap: anywhere;
}
.alert p {
  margin: 0 16px 18px;
  font-size: 13px;
}
.alert footer {
  display: flex;
  border-top: 1px solid #8885;
}
.alert button {
  flex: 1;
  height: 44px;
  border: 0;
  background: none;
  color: light-dark(#2457c5, #8fb3ff);
  font: 16px system-ui;
}
.alert button + button {
  border-left: 1px solid #8885;
  color: light-dark(#c22a2a, #ff7a7a);
}

@media (max-width: 780px) {
  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
  .opener {
    display: block;
  }
  .panel {
    position: fixed;
    z-index: 2;
    inset: 0;
    width: auto;
    padding: 16px;
    background: Canvas;
  }
  .panel:not(.open) {
    display: none;
  }
}
