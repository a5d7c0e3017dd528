/* Mantine works out a filled button's label from the light shade, which leaves white on pink in the dark. */
[data-mantine-color-scheme="dark"]
  .mantine-Button-root:is([data-variant="filled"], :not([data-variant])):not(:disabled) {
  color: var(--mantine-color-body);
}

.tag {
  display: inline-block;
  padding: 1px 7px;
  border-radius: 6px;
  background: color-mix(in srgb, currentColor 9%, transparent);
  font-size: 12px;
  font-weight: 600;
  line-height: 18px;
  white-space: nowrap;
}

.key-hint {
  min-width: 16px;
  padding: 0 3px;
  border: 1px solid color-mix(in srgb, currentColor 30%, transparent);
  border-radius: 4px;
  font: 500 10px / 14px var(--mantine-font-family);
  text-align: center;
  text-transform: uppercase;
}

@media (pointer: coarse) {
  .key-hint {
    display: none;
  }
}

tr[data-cursor] {
  box-shadow: inset 3px 0 var(--measure);
  background: color-mix(in srgb, var(--measure) 5%, transparent);
}

tr[aria-selected="true"] {
  background: color-mix(in srgb, var(--measure) 12%, transparent);
}

/* Keeps the row under the cursor clear of the header and the sticky actions. */
tr {
  scroll-margin: 150px 0 16px;
}
