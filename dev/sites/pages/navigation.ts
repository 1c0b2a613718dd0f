import { DOCUMENT_KINDS } from '../../../domain/document';
import {
  CALENDAR_PATH,
  DOCUMENT_INDEX_PATHS,
  getListingPath,
  getSections,
  type UrlScheme,
} from '../sitePaths';
import type { Link } from './html';

export const SECTION_TITLES = { news: 'Duyurular', education: 'Eğitim', referee: 'Hakem / MHK' };
export const DOCUMENT_INDEX_TITLES = { regulation: 'Mevzuat', gameRule: 'Oyun Kuralları' };

export const INFORMATION_PAGES = [
  {
    path: '/kurumsal/hakkimizda/',
    text: 'Hakkımızda',
    content:
      'Federasyonumuz, branşın yurt genelinde yaygınlaşması ve sporcularımızın ülkemizi en iyi biçimde temsil etmesi için çalışır.',
  },
  {
    path: '/kurumsal/yonetim-kurulu/',
    text: 'Yönetim Kurulu',
    content: 'Yönetim Kurulu, Genel Kurulun dört yıl için seçtiği başkan ve on üyeden oluşur.',
  },
  {
    path: '/kurumsal/il-temsilcileri/',
    text: 'İl Temsilcileri',
    content: 'İl temsilcilerimize, bulunduğunuz ilin gençlik ve spor müdürlüğünden ulaşabilirsiniz.',
  },
  {
    path: '/kvkk/',
    text: 'KVKK Aydınlatma Metni',
    content: 'Kişisel verileriniz yalnızca lisans ve faaliyet işlemleri için kullanılır.',
  },
  {
    path: '/iletisim/',
    text: 'İletişim',
    content: 'Federasyon merkezi hafta içi 09.00 ile 17.30 arasında hizmet verir.',
  },
];

export function listMenuLinks(scheme: UrlScheme): Link[] {
  return [
    { path: '/', text: 'Ana Sayfa' },
    ...getSections(scheme.profile).map((section) => ({
      path: getListingPath(scheme, section),
      text: SECTION_TITLES[section],
    })),
    ...DOCUMENT_KINDS.map((kind) => ({
      path: DOCUMENT_INDEX_PATHS[kind],
      text: DOCUMENT_INDEX_TITLES[kind],
    })),
    { path: CALENDAR_PATH, text: 'Faaliyet Programı' },
  ];
}
