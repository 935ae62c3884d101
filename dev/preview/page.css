@font-face {
  font-family: Figtree-Regular;
  src: url('../../src/assets/fonts/Figtree-Regular.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: Figtree-Medium;
  src: url('../../src/assets/fonts/Figtree-Medium.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../src/assets/fonts/Figtree-SemiBold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../../src/assets/fonts/Figtree-Bold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  overflow: hidden;
}

/*
 * Fixed, so that the body has no height. The stack navigator lets a screen
 * that fills the body grow with its content, and its lists then cannot scroll.
 */
#root {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/* A phone's scroll indicators take no width. */
.app * {
  scrollbar-width: none;
}

/* As in Yoga, text shrinks only on request, and then below its longest word. */
:where(.app [dir]) {
  flex-shrink: 0;
  min-width: 0;
}

/* The browser's switch takes the shape of the iOS one: track, thumb, input. */
.app div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    inset: 3px auto auto 3px;
    width: 25px !important;
    height: 25px !important;
    margin: 0 !important;
    background-color: #fff !important;
  }

  &:has(:checked) > :nth-child(2) {
    left: 23px;
  }
}

/* See fontScale.js. */
.app [data-font-scale] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

/*
 * A page cannot set env(safe-area-inset-*), so this overrides the padding of
 * the element with which react-native-safe-area-context measures it.
 */
.insets > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}
