@page letter {
  size: letter;
  margin: 0.5in;
}

@page label {
  size: 4in 6in;
  margin: 0;
}

.papers {
  display: none;
  color: #000;
  font-size: 10.5pt;
  line-height: 1.35;
  overflow-wrap: anywhere;
  print-color-adjust: exact;
}

@media print {
  html:has(.papers),
  body:has(.papers) {
    color-scheme: light;
    background: #fff;
  }

  body:has(.papers) > * {
    display: none;
  }

  body:has(.papers) > .papers {
    display: block;
  }
}

.papers.letter {
  page: letter;
}

.papers.label {
  page: label;
}

.papers > * + * {
  break-before: page;
}

.papers.label img {
  display: block;
  width: 4in;
  height: 6in;
  object-fit: contain;
}

.papers header,
.papers .columns {
  display: flex;
  justify-content: space-between;
  gap: 0.3in;
  margin-bottom: 0.25in;
}

.papers h1 {
  margin: 0;
  font: 700 22pt / 1.2 var(--mantine-font-family-headings);
}

.papers h2 {
  margin: 0;
  font-size: inherit;
}

.papers table {
  width: 100%;
  margin-bottom: 0.2in;
  border-collapse: collapse;
}

.papers th {
  border-bottom: 1.5pt solid #000;
  text-align: left;
}

.papers td {
  border-bottom: 0.5pt solid #999;
}

.papers th,
.papers td {
  padding: 4pt 10pt 4pt 0;
  overflow-wrap: break-word;
}

.papers tr,
.papers figure {
  break-inside: avoid;
}

.papers .figure {
  text-align: right;
  white-space: nowrap;
}

.papers .tick {
  display: block;
  width: 12pt;
  height: 12pt;
  border: 1pt solid #000;
}

.papers .picture {
  display: block;
  width: 0.6in;
  height: 0.6in;
  background: #ddd;
  object-fit: contain;
}

.papers .totals {
  width: 2.6in;
  margin-left: auto;
}

.papers .designs {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 0.2in;
  margin-bottom: 0.25in;
}

.papers .designs figure {
  margin: 0;
}

.papers .designs .picture {
  width: 100%;
  height: 2.2in;
  margin-bottom: 4pt;
}

.papers .mock-up {
  display: block;
  height: 3in;
  margin: 0 auto 0.2in;
}

.papers .mock-up + .designs .picture {
  height: 0.9in;
}
