@font-face {
  font-family: AtkinsonHyperlegibleNext-Regular;
  src: url('../../apps/mobile/assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf');
}

@font-face {
  font-family: AtkinsonHyperlegibleNext-Medium;
  src: url('../../apps/mobile/assets/fonts/AtkinsonHyperlegibleNext-Medium.ttf');
}

@font-face {
  font-family: AtkinsonHyperlegibleNext-SemiBold;
  src: url('../../apps/mobile/assets/fonts/AtkinsonHyperlegibleNext-SemiBold.ttf');
}

@font-face {
  font-family: AtkinsonHyperlegibleNext-Bold;
  src: url('../../apps/mobile/assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* On a phone a covered screen keeps its layout. Without one, a list would mount all of its rows. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a touch screen the browser would take the drag for a scroll. */
[data-testid='drag-handle'] {
  touch-action: none;
}
