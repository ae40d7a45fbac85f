/* A phone draws no focus ring around an input or a dialog. */
input,
textarea,
[tabindex='-1'] {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
