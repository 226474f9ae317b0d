@font-face {
  font-family: Outfit-Light;
  src: url("../assets/fonts/Outfit-Light.ttf");
}
@font-face {
  font-family: Outfit-Regular;
  src: url("../assets/fonts/Outfit-Regular.ttf");
}
@font-face {
  font-family: Outfit-Medium;
  src: url("../assets/fonts/Outfit-Medium.ttf");
}
@font-face {
  font-family: Outfit-SemiBold;
  src: url("../assets/fonts/Outfit-SemiBold.ttf");
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url("../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}

:root {
  color-scheme: light dark;
}

body {
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#e9e6f0, #09081a);
}

.loading {
  margin: 45dvh 24px 0;
  font: 16px Outfit-Regular;
  text-align: center;
}

/* react-native-web appends each Modal to <body>. The transform confines it to the phone. */
.phone,
body > div:has([aria-modal]) {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: hidden;
  transform: translateZ(0);
}

/* As on a phone: a multiline input grows with its text, and nested text adds no line height. */
.phone textarea {
  field-sizing: content;
}
.phone span {
  line-height: 0;
}

.phone ::selection {
  background: light-dark(#5a53a84d, #ffb4544d);
}
[role]:focus-visible {
  outline: 2px solid light-dark(#1c1a3a, #f3f1ff);
  outline-offset: -2px;
}
[tabindex="-1"]:focus-visible {
  outline: none;
}

.system-bars {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: flex-start;
  gap: 4px;
  padding: 20px 30px;
  font: 15px/16px Outfit-Medium;
  pointer-events: none;
}
.system-bars > * {
  color: inherit !important;
}
.system-bars::before {
  content: attr(data-time);
  flex: 1;
}
.system-bars::after {
  content: "";
  position: absolute;
  inset: auto 33% 8px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
  opacity: 0.4;
}

@media (width >= 860px) {
  :root {
    --phone-height: min(844px, 100dvh - 2 * 24px);
    --phone-top: calc((100dvh - var(--phone-height)) / 2);
  }

  .phone,
  body > div:has([aria-modal]) {
    inset: var(--phone-top) auto auto calc(50% - 410px);
    width: 390px;
    height: var(--phone-height);
    border-radius: 44px;
  }
  .phone {
    box-shadow:
      0 0 0 8px #05040f,
      0 0 0 10px #4a4770,
      0 24px 70px #0007;
  }
}
