// Inputs: `document`, a `QuoteDocument` as JSON, and `logo`, PNG bytes or none.
#let data = json(bytes(sys.inputs.document))
#let logo = sys.inputs.logo
#let labels = data.labels

#let ink = rgb("#111827")
#let muted = rgb("#4B5563")
#let accent = rgb("#1D4ED8")
#let tint = rgb("#E6EEFE")
#let hairline = 0.5pt + rgb("#E3E6EB")

// Each line takes the direction of its own first letter, whatever the document's.
#let isolate(value) = value.split("\n").map(line => "\u{2068}" + line + "\u{2069}").join("\n")
#let caption(value) = text(size: 8.5pt, fill: muted, value)
#let fact(label, value) = stack(spacing: 8pt, caption(label), text(weight: "bold", isolate(value)))

#set document(title: data.title, author: data.business.name)
#set text(
  font: ("Noto Sans", "Noto Sans Arabic", "Noto Sans Devanagari"),
  size: 10pt,
  // The fonts differ in cap height, which would give neighboring cells different baselines.
  top-edge: 0.72em,
  fill: ink,
  lang: data.language,
  dir: if data.direction == "rtl" { rtl } else { ltr },
)
#set page(
  paper: "a4",
  margin: (x: 20mm, top: 20mm, bottom: 26mm),
  footer: context grid(
    columns: (1fr, auto),
    stroke: (top: hairline),
    inset: (top: 8pt),
    caption[#isolate(data.business.name) · #data.title],
    caption(text(dir: ltr, counter(page).display("1 / 1", both: true))),
  ),
)

#grid(
  columns: (1fr, auto),
  column-gutter: 24pt,
  align: (start, end),
  {
    if logo != none { block(below: 14pt, image(logo, height: 16mm, fit: "contain")) }
    block(below: 10pt, text(size: 14pt, weight: "bold", isolate(data.business.name)))
    text(fill: muted, isolate(data.business.address))
  },
  stack(
    spacing: 14pt,
    text(size: 22pt, weight: "bold", fill: accent, labels.quote),
    text(size: 12pt, fill: muted, isolate(data.number)),
  ),
)

#v(20pt)
#block(fill: rgb("#F3F4F6"), radius: 6pt, inset: 14pt, grid(
  columns: (1fr, auto, auto),
  column-gutter: 32pt,
  fact(labels.customer, data.customerName),
  fact(labels.date, data.issueDate),
  fact(labels.validUntil, data.expiryDate),
))

#v(10pt)
#table(
  columns: (1fr, auto, auto, auto),
  align: (start, end, end, end),
  inset: (x: 14pt, y: 10pt),
  stroke: (_, row) => (bottom: if row == 0 { 1pt + ink } else { hairline }),
  table.header(..(labels.item, labels.quantity, labels.unitPrice, labels.amount).map(caption)),
  ..data.lines.map(line => (line.label, line.quantity, line.unitPrice, line.amount).map(isolate)).flatten(),
)

#align(end, block(width: 55%, breakable: false, {
  grid(
    columns: (1fr, auto),
    align: (start, end),
    inset: (x: 14pt, y: 6pt),
    ..data.summaryRows.map(row => (text(fill: muted, row.label), isolate(row.amount))).flatten(),
  )
  block(above: 8pt, fill: tint, radius: 6pt, inset: 14pt, grid(
    columns: (1fr, auto),
    align: (start + horizon, end + horizon),
    text(weight: "bold", labels.total),
    text(size: 15pt, weight: "bold", isolate(data.total)),
  ))
}))

#if data.note != "" {
  v(14pt)
  block(inset: (x: 14pt), isolate(data.note))
}

#if data.isOpen {
  v(14pt)
  block(inset: (x: 14pt), breakable: false, stack(
    spacing: 8pt,
    caption(labels.respondOnline),
    link(data.url, text(fill: accent, isolate(data.url))),
  ))
}
