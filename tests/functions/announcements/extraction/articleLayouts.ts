import { FOOTER_TEXT, MENU_LINKS, MENU_LIST, renderPage, repeatMarkup } from './support';

export const TITLE = '2. Kademe Antrenör Kursu Başvuruları';
export const PARAGRAPHS = [
  'Kurs 12-18 Nisan 2027 tarihlerinde Eskişehir’de yapılacaktır.',
  'Başvurular 5 Nisan 2027 tarihine kadar e-Devlet üzerinden alınacaktır.',
];
export const BODY = PARAGRAPHS.map((paragraph) => `<p>${paragraph}</p>`).join('');

function renderOtherCards(seed: number): string {
  return repeatMarkup(
    3,
    (
      index,
    ) => `<div><h4><a href="/haber/${seed + index}">Bölge ligi ${seed + index}. hafta sonuçları</a></h4><span>02.02.2027</span>
      <p>Bölge liginde ${seed + index}. hafta yarışları büyük bir çekişmeye sahne oldu.</p><a href="/${seed}.pdf">Sonuçlar</a></div>`,
  );
}

/** Each page shows one announcement of 18 March 2027. `seed` varies everything that is no part of it. */
export const ARTICLE_LAYOUTS: Record<string, (seed: number) => string> = {
  'a WordPress post': (seed) =>
    renderPage(
      `<div class="has-sidebar"><main><article class="post tag-menu"><header><span class="cat-links"><a href="/category/egitim/">Eğitim</a></span>
        <h1 class="entry-title">${TITLE}</h1><div class="entry-meta"><a href="/author/a/">admin</a> <time>18 Mart 2027</time> <span>${seed}</span></div></header>
        <div class="entry-content">${BODY}<div class="post-views"><span>Post Views:</span> <span>${seed}</span></div>
        <div class="sharedaddy"><h3>Bunu paylaş:</h3><a href="?share=x">X</a></div></div>
        <footer><a href="/tag/${seed}/">kano ${seed}</a></footer><div class="related-posts">${renderOtherCards(seed)}</div></article>
        <div id="comments"><p>Çok güzel bir kurs olmuş, ${seed} kez teşekkürler.</p></div></main><aside>${renderOtherCards(seed)}</aside></div>`,
      `<title>${TITLE} – Türkiye Kano Federasyonu</title>`,
    ),
  'a page with its title in a banner': (seed) =>
    renderPage(`<section class="breadcrumb-area"><img src="/bant.jpg"><h1>${TITLE}</h1><p>Kanoya dair her şey bu sayfalarda sizleri bekliyor.</p></section>
      <section><div class="row"><div class="col-lg-8"><ul><li>18.03.2027</li><li>${seed} görüntülenme</li></ul>${BODY}</div>
      <div class="col-lg-4">${renderOtherCards(seed)}</div></div></section>`),
  'a page whose first heading names the section': (seed) =>
    renderPage(`<h1>Duyuru Detayı</h1><div><div><b>18</b><b>Mar</b><b>2027</b></div><h3>${TITLE}</h3>${BODY}
      <p>Bu haber ${seed} kez okunmuştur.</p><h3>Diğer Duyurular</h3>${renderOtherCards(seed)}</div>`),
  'a page with a section name above the title': (seed) =>
    renderPage(`<div class="page-title"><h1>Antrenör Duyuruları</h1></div>
      <div><h3>${TITLE}</h3><p>Yazar admin - 18 Mart 2027</p>${BODY}<p>${seed} Yorum</p></div>`),
  'a page with a header of its own': (seed) =>
    renderPage(
      `<main><header><h1>${TITLE}</h1><time>18 Mart 2027</time> <span>${seed}</span></header><section>${BODY}</section></main>`,
    ),
  'a page with a donation dialog': (seed) =>
    renderPage(`<div class="modal"><h2>Sporcularımıza destek olun</h2><p>${FOOTER_TEXT.repeat(3)} ${seed} kişi bağış yaptı.</p></div>
      <div><h2>${TITLE}</h2><span>${seed} saat önce</span>${BODY}<div>Yayın Tarihi: 18.03.2027</div></div>`),
  'a page with the lead apart from the text': (seed) =>
    renderPage(`<div><div><h1>${TITLE}</h1><h2>${PARAGRAPHS[0]}</h2><div class="meta">18 Mart 2027 Perşembe | Okunma: ${seed}</div></div>
      <div><p>${PARAGRAPHS[1]}</p></div></div><div><p>${FOOTER_TEXT}</p></div>`),
  'an Elementor template': (seed) =>
    renderPage(`<div class="elementor"><section><div class="elementor-widget"><h1 class="elementor-heading-title">${TITLE}</h1></div>
      <div class="elementor-widget"><img src="/kapak.jpg"></div><div class="elementor-widget"><ul><li>Mart 18, 2027</li><li>Yorum yok</li></ul></div></section>
      <section><div class="elementor-widget elementor-widget-theme-post-content">${BODY}</div><div class="elementor-widget">${renderOtherCards(seed)}</div></section></div>`),
  'a Joomla article': (seed) =>
    renderPage(`<div class="item-page"><div class="page-header"><h2>${TITLE}</h2></div>
      <dl class="article-info"><dt>Ayrıntılar</dt><dd>Kategori: <a href="/egitim">Eğitim</a></dd><dd>Yayınlanma: 18 Mart 2027</dd><dd>Gösterim: ${seed}</dd></dl>
      <div itemprop="articleBody">${BODY}</div><ul class="pager"><li><a href="/${seed}">Sonraki</a></li></ul></div>`),
  'a table layout without headings': (seed) =>
    `<title>TKF</title><form><input type="hidden" name="__VIEWSTATE" value="${seed}"><table><tr><td>20.03.2027</td></tr>
      <tr><td>${MENU_LINKS.join('<br>')}</td><td><table><tr><td><span id="ctl00_lblBaslik">${TITLE}</span></td><td>18.03.2027</td></tr>
      <tr><td>${PARAGRAPHS.join('<br><br>')}</td></tr><tr><td>Okunma Sayısı : ${seed}</td></tr></table></td></tr>
      <tr><td>${FOOTER_TEXT} Ziyaretçi: ${seed}</td></tr></table></form>`,
  'a table layout with a bold title': (seed) =>
    `<title>Türkiye Kano Federasyonu</title><table><tr><td>${MENU_LINKS.join('<br>')}</td>
      <td><font size="4"><b>${TITLE}</b></font><br>18.03.2027<br>${PARAGRAPHS.join('<br>')}<br><a href="/liste?s=${seed}">« Geri</a></td></tr></table>`,
  'a page without semantic markup': (seed) =>
    `<title>TKF | ${TITLE}</title><div><div>${MENU_LIST}</div><div><div>${TITLE}</div><div>18/3/2027</div><div>${BODY}</div></div>
      <div><p>${FOOTER_TEXT}</p><p>Sitemizi bugün ${seed} kişi gezdi.</p></div></div>`,
  'a page followed by unnamed cards': (seed) =>
    renderPage(`<main><h1>${TITLE}</h1><p>Eğitim • 18 Mart 2027 • 2 dk okuma</p><div class="prose">${BODY}</div>
      <div><a href="/haber/${seed}">← Bölge ligi ${seed}. hafta sonuçları</a></div><div class="grid">${renderOtherCards(seed)}</div></main>`),
  'a page with an unnamed left column': (seed) =>
    renderPage(`<div><h1>${TITLE}</h1></div><div><div><h3>Son Haberler</h3>${renderOtherCards(seed)}</div>
      <div>${BODY}<p><i class="fa fa-calendar"></i> 18.03.2027 <i class="fa fa-eye"></i> ${seed}</p></div></div>`),
};
