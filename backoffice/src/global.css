@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 500;
  src: url('../../src/assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 800;
  src: url('../../src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}

@font-face {
  font-family: Ionicons;
  font-display: block;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

body {
  background: var(--color-background);
  overflow-wrap: break-word;
  word-spacing: 0.06em;
}

h1 {
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}

.gradient {
  background: linear-gradient(
    135deg,
    var(--color-gradientStart),
    var(--color-gradientEnd)
  );
  color: var(--color-onFill);
}

/* Text that a user typed keeps its line breaks and cannot widen the page. */
.typed-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

/* In a short window, decoration would push a dialog's buttons out of view. */
@media (height < 40em) {
  .tall-window-only {
    display: none;
  }
}

.link-card {
  color: inherit;
}

.link-card:hover {
  border-color: var(--color-accent);
}
