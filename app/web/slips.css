/* Invite slips: never on screen, and on paper in place of the app. */
.slips {
  display: none;
}

@media print {
  @page {
    margin: 10mm;
  }

  html:has(.slips),
  body:has(.slips) {
    height: auto;
    overflow: visible;
    color-scheme: light;
    background: none;
  }

  body:has(.slips) > :not(.slips) {
    display: none !important;
  }

  .slips {
    display: block;
    color: black;
    font:
      10pt/1.35 system-ui,
      sans-serif;
  }

  .slips article {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: center;
    gap: 6mm;
    padding: 5mm 6mm;
    border: 1px dashed grey;
    margin-bottom: -1px;
    break-inside: avoid;
    overflow-wrap: anywhere;
  }

  .slips :is(h2, p, dd) {
    margin: 0;
  }

  .slips h2 {
    margin-bottom: 2mm;
    font-size: 15pt;
  }

  .slips dl {
    display: grid;
    grid-template-columns: auto 1fr;
    align-items: baseline;
    gap: 1mm 4mm;
    margin: 3mm 0;
  }

  .slips dd {
    font-weight: 600;
  }

  .slips code {
    font-size: 14pt;
  }
}
