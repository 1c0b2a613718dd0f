import { MENU_LINKS } from './support';

const TITLES = [
  '1. Kademe Antrenör Kursu Başvuruları Başladı',
  '29 Ekim Cumhuriyet Kupası Reglamanı',
  '2027 Yılı Hakem Vize İşlemleri',
  'Vefat',
  'Milli Takım Kampı',
  'Türkiye Şampiyonası 12-14 Nisan 2027 Tarihlerine Ertelendi',
];

export const ROWS = TITLES.map((title, index) => ({
  index,
  title,
  path: `/icerik/${90 - index}`,
  day: 18 - index,
  date: `${18 - index}.03.2027`,
  excerpt: `Kulüplerimizin ${index + 2} Şubat 2027 tarihli yazımızdaki belgeleri federasyona ulaştırması gerekmektedir.`,
}));

export type Row = (typeof ROWS)[number];

export function renderRows(render: (row: Row) => string, rows = ROWS): string {
  return rows.map(render).join('\n');
}

export function renderCard(row: Row): string {
  return `<div class="col-md-4"><div class="card"><a href="${row.path}"><img src="/k.jpg"></a>
    <div class="card-header"><a href="/kategori/genel">Federasyon Haberleri</a></div>
    <div class="card-body"><h5 class="card-title">${row.title}</h5><p class="card-text">${row.excerpt}</p></div>
    <div class="card-footer"><small>${row.date}</small><a class="btn" href="${row.path}">Devamı »</a></div></div></div>`;
}

/** Each layout shows `ROWS` with their dates. */
export const DATED_LAYOUTS = {
  'a Bootstrap grid in two rows': [ROWS.slice(0, 3), ROWS.slice(3)]
    .map((rows) => `<div class="row">${renderRows(renderCard, rows)}</div>`)
    .join(''),
  'a classic WordPress theme': renderRows(
    (row) => `<article class="post-${row.index} post category-menu"><header class="entry-header">
      <span class="cat-links"><a href="/category/duyuru/">Duyuru</a></span>
      <h2 class="entry-title"><a href="${row.path}">${row.title}</a></h2>
      <span class="posted-on"><a href="/2027/03/${row.day}/">Mart ${row.day}, 2027</a></span> by <a href="/author/admin/">admin</a></header>
      <p>${row.excerpt} <a href="${row.path}#more">Okumaya devam et</a></p>
      <a href="https://www.facebook.com/sharer.php?u=${row.path}">Facebook</a></article>`,
  ),
  'an Elementor loop': `<div class="elementor-widget elementor-widget-loop-grid">${renderRows(
    (row) => `<div class="elementor e-loop-item e-loop-item-${row.index}">
      <div class="elementor-widget"><h6 class="elementor-heading-title">${row.day} Mart 2027</h6></div>
      <div class="elementor-widget"><h3 class="elementor-heading-title">${row.title}</h3></div>
      <div class="elementor-widget"><a href="${row.path}"><span><span>İncele</span></span></a></div></div>`,
  )}</div>`,
  'a Joomla blog with a leading item': [ROWS.slice(0, 1), ROWS.slice(1)]
    .map(
      (rows, index) =>
        `<div class="${index ? 'items-row' : 'items-leading'}">${renderRows(
          (
            row,
          ) => `<div class="item"><div class="page-header"><h2><a href="${row.path}">${row.title}</a></h2></div>
          <dl class="article-info"><dt>Ayrıntılar</dt><dd>Son Güncelleme: 19 Mart 2027</dd><dd>Yayınlanma: ${row.day} Mart 2027</dd><dd>Gösterim: 52</dd></dl>
          <p>${row.excerpt}</p></div>`,
          rows,
        )}</div>`,
    )
    .join(''),
  'an ASP.NET grid view': `<form><table><tr><th><a href="?sort=1">Duyuru Başlığı</a></th><th>Tarih</th></tr>${renderRows(
    (
      row,
    ) => `<tr class="${row.index % 2 ? 'AltRow' : 'Row'}"><td>${row.index + 1}</td><td><span>${row.title}</span></td>
      <td>${row.day}.3.2027 00:00:00</td><td><a href="${row.path}"><img src="/ok.gif"></a></td></tr>`,
  )}<tr><td><a href="?page=2">2</a></td></tr></table></form>`,
  'nested tables beside a menu cell': `<table><tr><td><table>${MENU_LINKS.map((link) => `<tr><td>${link}</td></tr>`).join('')}</table></td><td>${renderRows(
    (
      row,
    ) => `<table><tr><td><table><tr><td><b><a href="${row.path}">${row.title}</a></b></td><td><font>${row.date}</font></td></tr></table>
      <div><a href="${row.path}">${row.excerpt}</a></div></td></tr></table>`,
  )}</td></tr></table>`,
  'three table rows per item': `<table>${renderRows(
    (
      row,
    ) => `<tr><td class="baslik">${row.title}</td><td>${row.date}</td></tr><tr><td>${row.excerpt}</td></tr>
      <tr><td><a href="${row.path}">devamı...</a></td></tr>`,
  )}</table>`,
  'table rows that navigate by script': `<table>${renderRows(
    (row) => `<tr onclick="location.href='${row.path}'"><td>${row.date}</td><td>${row.title}</td></tr>`,
  )}</table>`,
  'a Drupal view': renderRows(
    (
      row,
    ) => `<div class="views-row"><div class="views-field views-field-created"><span>${row.day}/03/2027</span></div>
      <div class="views-field views-field-title"><span><a href="${row.path}">${row.title}</a></span></div></div>`,
  ),
  'links that wrap utility-class cards': `<div class="grid">${renderRows(
    (
      row,
    ) => `<a class="group block" href="${row.path}"><div class="p-4"><span class="text-xs">Eğitim Kurulu</span>
      <p class="text-lg">${row.title}</p><p class="text-sm">${row.excerpt}</p><span>${row.day}<!-- --> <!-- -->Mart 2027</span></div></a>`,
  )}</div>`,
  'a date badge glued to the link text': `<ul>${renderRows(
    (row) =>
      `<li><a href="${row.path}"><span>${row.day} Mar 2027</span>${row.title}<span class="badge">Yeni</span></a></li>`,
  )}</ul>`,
  'a split date badge glued to the link text': `<ul>${renderRows(
    (row) => `<li><a href="${row.path}"><span>${row.day}</span><span>Mar</span>${row.title}</a></li>`,
  )}</ul>`,
  'a date badge within the heading': renderRows(
    (row) =>
      `<div><h4><a href="${row.path}"><span><b>${row.day}</b><br>MART</span> ${row.title}</a></h4></div>`,
  ),
  'a date badge made of headings': renderRows(
    (row) =>
      `<div class="media"><div><h2>${row.day}</h2><h6>Mart</h6><h6>Salı</h6></div><div><a href="${row.path}">${row.title}</a></div></div>`,
  ),
  'a date before the title in one text': `<ul>${renderRows((row) => `<li><a href="${row.path}">${row.date} - ${row.title}</a></li>`)}</ul>`,
  'a date after the title in one text': renderRows(
    (row) => `<p><a href="${row.path}">» ${row.title} (${row.date})</a></p>`,
  ),
  'a byline around the date': renderRows(
    (row) =>
      `<div><h3><a href="${row.path}">${row.title}</a></h3><p>Basın Birimi tarafından ${row.day} Mart 2027 tarihinde</p></div>`,
  ),
  'a department after the date': renderRows(
    (row) =>
      `<div><a href="${row.path}">${row.title}</a><div>${row.date} - Eğitim Dairesi Başkanlığı</div></div>`,
  ),
  'rows with several links of equal markup': `<table>${renderRows(
    (
      row,
    ) => `<tr><td><a href="/birim/${row.index}">Bölge Temsilciliği</a></td><td><a href="${row.path}">${row.title}</a></td>
      <td><a href="/ek/${row.index}.pdf">Duyuru metni ve ekleri</a></td><td><a href="/il/${row.index}">Rize</a></td><td>${row.date}</td></tr>`,
  )}</table>`,
  'a category heading above a linked title': renderRows(
    (
      row,
    ) => `<div class="tile"><h6><a href="/brans/${row.index % 3}">${['Durgun Su', 'Akarsu Slalom', 'Deniz Kanosu'][row.index % 3]}</a></h6>
      <h4><a href="${row.path}">${row.title}</a></h4><span>${row.date}</span></div>`,
  ),
  'separate lists for wide and narrow screens': ['d-none d-md-block', 'd-md-none']
    .map((className) => `<div class="${className}">${renderRows(renderCard)}</div>`)
    .join(''),
  'cards whose link wraps another link': renderRows(
    (row) =>
      `<div class="tile"><a href="${row.path}"><div><h4>${row.title}</h4><span>${row.date}</span><a href="${row.path}">Devamı</a></div></a></div>`,
  ),
  'a date on its own line within the link': `<div class="list-group">${renderRows(
    (row) => `<a href="${row.path}"><i class="material-icons">campaign</i> ${row.title}<br>${row.date}</a>`,
  )}</div>`,
  'a date within the title element': renderRows(
    (row) =>
      `<div class="news"><h4 class="title">${row.date} | <a href="${row.path}">${row.title}</a></h4></div>`,
  ),
  'a department heading above a plain link': renderRows(
    (row) =>
      `<div><h3>${row.index % 2 ? 'Eğitim Dairesi' : 'Sicil Lisans Birimi'}</h3><a href="${row.path}">${row.title}</a><i>${row.date}</i></div>`,
  ),
  'status badges within the link': renderRows(
    (row) =>
      `<p><a href="${row.path}"><span class="label">Önemli</span> ${row.title} <sup>YENİ</sup></a> ${row.date}</p>`,
  ),
  'titles pasted from a word processor': renderRows(
    (row) =>
      `<p><a href="${row.path}"><span style="color:red">${row.title.slice(0, 4)}</span><span style="color:red">${row.title.slice(4)}</span></a> (${row.date})</p>`,
  ),
  'a title within an element that is named after the date': renderRows(
    (row) =>
      `<div><div class="date-title"><span>${row.date}</span><a href="${row.path}">${row.title}</a></div><p>${row.excerpt}</p></div>`,
  ),
  'two columns with different class names': `<div class="left">${renderRows(renderCard, ROWS.slice(0, 3))}</div>
    <div class="right">${renderRows(renderCard, ROWS.slice(3))}</div>`,
  'a definition list': `<dl>${renderRows((row) => `<dt>${row.date}</dt><dd><a href="${row.path}">${row.title}</a></dd>`)}</dl>`,
  'links between line breaks': `<div>${renderRows((row) => `${row.date} - <a href="${row.path}">${row.title}</a><br>`)}</div>`,
  'headings without a wrapper': `<div>${renderRows(
    (row) =>
      `<h3>${row.title}</h3><em>${row.date}</em><p>${row.excerpt}</p><a href="${row.path}">Devamını oku</a><hr>`,
  )}</div>`,
  'a timeline with alternating sides': `<div>${renderRows(
    (row) =>
      `<div class="${row.index % 2 ? 'left' : 'right'}"><span>${row.date}</span><h4><a href="${row.path}">${row.title}</a></h4></div>`,
  )}</div>`,
  'items with several attachments each': renderRows(
    (row) =>
      `<div><h3><a href="${row.path}">${row.title}</a></h3><span>${row.date}</span><ul>${[1, 2, 3, 4]
        .map(
          (number) =>
            `<li><a href="${row.path}/${number}.pdf">Ek ${number}: kulüp başvuru formu ve taahhütname</a></li>`,
        )
        .join('')}</ul></div>`,
  ),
  'a deadline before the publication date': renderRows(
    (
      row,
    ) => `<div><h3><a href="${row.path}">${row.title}</a></h3><div><span>Son başvuru:</span><span>05.02.2027</span></div>
      <div><span>Yayın tarihi:</span><span>${row.date}</span></div></div>`,
  ),
  'an archive with a panel per period': [ROWS.slice(0, 2), ROWS.slice(2)]
    .map(
      (rows, index) =>
        `<div class="panel"><h4><a href="#p${index}">Mart 2027</a></h4><ul>${renderRows(
          (row) => `<li><a href="${row.path}">${row.title}</a> <i>${row.date}</i></li>`,
          rows,
        )}</ul></div>`,
    )
    .join(''),
};

export const UNDATED_LAYOUTS = {
  'a plain list of links': `<ul>${renderRows((row) => `<li><a href="${row.path}">${row.title}</a></li>`)}</ul>`,
  'cards with a stretched link': renderRows(
    (row) =>
      `<div class="box"><img src="/k.jpg"><h4>${row.title}</h4><a class="stretched-link" href="${row.path}"></a></div>`,
  ),
  'cards with an unusual button label': renderRows(
    (row) => `<div class="box"><div>${row.title}</div><a href="${row.path}">Hemen Göz At</a></div>`,
  ),
  'posters with the title as alternative text': renderRows(
    (row) => `<div class="box"><a href="${row.path}"><img src="/k.jpg" alt="${row.title}"></a></div>`,
  ),
};
