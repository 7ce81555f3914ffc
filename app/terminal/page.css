@import '@xterm/xterm/css/xterm.css';

@font-face {
  font-family: 'Terminal Mono';
  src: url('../assets/JetBrainsMono-NoLigatures.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--background);
  font-family: 'Terminal Mono', monospace;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
}

#scroller {
  height: 100%;
  overflow: auto;
  overflow-anchor: none;
  overscroll-behavior: contain;
  scrollbar-gutter: stable;
  scrollbar-width: thin;
  scrollbar-color: gray transparent;
}

#content {
  position: relative;
  overflow: hidden;
  border: 8px solid transparent;
}

#screen {
  position: absolute;
}

#screen .xterm-viewport,
#screen .scrollbar {
  display: none;
}

#text {
  position: absolute;
  top: calc(var(--first-row) * var(--row-height));
  width: 100%;
  contain: layout style;
  color: transparent;
  line-height: var(--row-height);
  white-space: pre-wrap;
}

#text span {
  display: inline-block;
  width: 100%;
  height: var(--row-height);
  vertical-align: top;
  white-space: pre;
}

#text ::selection {
  color: transparent;
  background: color-mix(in srgb, var(--selection) 35%, transparent);
}

/* It covers the oldest row that is left. */
#missing {
  position: absolute;
  width: 100%;
  color: var(--background);
  background: var(--foreground);
  line-height: var(--row-height);
  text-align: center;
}

#ruler {
  position: absolute;
  top: 0;
  visibility: hidden;
  white-space: pre;
}
