/* A multiline input grows with its text on a phone, but has two fixed rows in a browser. */
textarea {
  field-sizing: content;
}
