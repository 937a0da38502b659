/* What React Native's styles cannot say. The colours repeat the theme's, to show before it loads. */
:root {
  --ground: #fbf6f0;
  --focus: #2a1f1a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #191412;
    --focus: #f1e6e0;
  }
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--ground);
}

#root {
  display: flex;
  flex-direction: column;
}

#root:empty {
  background: url('/icon.svg') center / 72px no-repeat;
}

/* Two rings, drawn inside, show on any fill and are never clipped by a card. */
:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--ground);
}

/* A field's own box shows its focus, and a dialog's frame is no control. */
:is(input, textarea, [tabindex='-1']):focus-visible {
  outline: none;
  box-shadow: none;
}

/* Text areas grow with their text, as they do on a phone. */
textarea {
  field-sizing: content;
}

/* A pinch zooms the photo, not the page behind it. */
#photo-still {
  touch-action: none;
}

#photo-scrolling {
  touch-action: pan-y;
}
