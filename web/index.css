@import './fonts/fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
  touch-action: manipulation;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex-direction: column;
}

#announcer {
  position: absolute;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

:where(:focus:not(input)) {
  outline: none;
}

/* Two tones, so that the ring shows on any panel and in any theme. */
:where([data-input='keyboard'] :focus) {
  outline: 3px solid #fff;
  outline-offset: -3px;
  box-shadow: 0 0 0 3px #0a1a2b;
}
