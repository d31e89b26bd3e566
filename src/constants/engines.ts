export const ENGINE_IDS = [
  'google',
  'duckduckgo',
  'startpage',
  'brave',
  'ecosia',
  'qwant',
  'swisscows',
  'metager',
  'mojeek',
  'baidu',
  'yandex',
  'yahooJapan',
  'bing',
] as const;

export type EngineId = (typeof ENGINE_IDS)[number];

export interface SuggestEndpoint {
  /** `{q}` stands for the percent-encoded query. */
  urlTemplate: string;
  /** `openSearch` is `[query, [suggestions]]`; `flatArray` is `[suggestions]`. */
  shape: 'openSearch' | 'flatArray';
}

export interface SearchEngine {
  name: string;
  /** `{q}` stands for the percent-encoded query. */
  urlTemplate: string;
  /** Null when the engine has no public endpoint. */
  suggestEndpoint: SuggestEndpoint | null;
  privateFocused: boolean;
  needsKey?: boolean;
  defaultPrefix: string;
  /** Contrasts at least 4.5:1 with the white letter on the badge. */
  badgeColor: string;
  badgeLetter: string;
}

export const DEFAULT_ENGINE_ID: EngineId = 'duckduckgo';

function defineOpenSearchEndpoint(urlTemplate: string): SuggestEndpoint {
  return { urlTemplate, shape: 'openSearch' };
}

export const ENGINES: Record<EngineId, SearchEngine> = {
  google: {
    name: 'Google',
    urlTemplate: 'https://www.google.com/search?q={q}',
    suggestEndpoint: defineOpenSearchEndpoint(
      'https://www.google.com/complete/search?client=firefox&ie=utf-8&oe=utf-8&q={q}',
    ),
    privateFocused: false,
    defaultPrefix: 'g',
    badgeColor: '#2F6FE0',
    badgeLetter: 'G',
  },
  duckduckgo: {
    name: 'DuckDuckGo',
    urlTemplate: 'https://duckduckgo.com/?q={q}',
    suggestEndpoint: defineOpenSearchEndpoint(
      'https://duckduckgo.com/ac/?type=list&q={q}',
    ),
    privateFocused: true,
    defaultPrefix: 'ddg',
    badgeColor: '#CB4723',
    badgeLetter: 'D',
  },
  startpage: {
    name: 'Startpage',
    urlTemplate: 'https://www.startpage.com/sp/search?query={q}',
    suggestEndpoint: defineOpenSearchEndpoint(
      'https://www.startpage.com/osuggestions?q={q}',
    ),
    privateFocused: true,
    defaultPrefix: 'sp',
    badgeColor: '#5561F0',
    badgeLetter: 'S',
  },
  brave: {
    name: 'Brave Search',
    urlTemplate: 'https://search.brave.com/search?q={q}',
    suggestEndpoint: defineOpenSearchEndpoint(
      'https://search.brave.com/api/suggest?q={q}',
    ),
    privateFocused: true,
    defaultPrefix: 'br',
    badgeColor: '#D23F0F',
    badgeLetter: 'B',
  },
  ecosia: {
    name: 'Ecosia',
    urlTemplate: 'https://www.ecosia.org/search?q={q}',
    suggestEndpoint: defineOpenSearchEndpoint(
      'https://ac.ecosia.org/autocomplete?type=list&q={q}',
    ),
    privateFocused: false,
    defaultPrefix: 'ec',
    badgeColor: '#0B8438',
    badgeLetter: 'E',
  },
  qwant: {
    name: 'Qwant',
    urlTemplate: 'https://www.qwant.com/?q={q}',
    suggestEndpoint: defineOpenSearchEndpoint(
      'https://api.qwant.com/api/suggest/?client=opensearch&q={q}',
    ),
    privateFocused: true,
    defaultPrefix: 'qw',
    badgeColor: '#474B58',
    badgeLetter: 'Q',
  },
  swisscows: {
    name: 'Swisscows',
    urlTemplate: 'https://swisscows.com/web?query={q}',
    suggestEndpoint: {
      urlTemplate: 'https://api.swisscows.com/suggest?query={q}',
      shape: 'flatArray',
    },
    privateFocused: true,
    defaultPrefix: 'sc',
    badgeColor: '#C8102E',
    badgeLetter: 'S',
  },
  metager: {
    name: 'MetaGer',
    urlTemplate: 'https://metager.org/meta/meta.ger3?eingabe={q}',
    suggestEndpoint: null,
    privateFocused: true,
    needsKey: true,
    defaultPrefix: 'mg',
    badgeColor: '#B35A00',
    badgeLetter: 'M',
  },
  mojeek: {
    name: 'Mojeek',
    urlTemplate: 'https://www.mojeek.com/search?q={q}',
    suggestEndpoint: null,
    privateFocused: true,
    defaultPrefix: 'mj',
    badgeColor: '#4F7D14',
    badgeLetter: 'M',
  },
  baidu: {
    name: 'Baidu',
    urlTemplate: 'https://www.baidu.com/s?ie=utf-8&wd={q}',
    suggestEndpoint: defineOpenSearchEndpoint(
      'https://www.baidu.com/su?action=opensearch&ie=utf-8&wd={q}',
    ),
    privateFocused: false,
    defaultPrefix: 'bd',
    badgeColor: '#3A43E0',
    badgeLetter: 'B',
  },
  yandex: {
    name: 'Yandex',
    urlTemplate: 'https://yandex.com/search/?text={q}',
    suggestEndpoint: defineOpenSearchEndpoint(
      'https://suggest.yandex.com/suggest-ff.cgi?part={q}',
    ),
    privateFocused: false,
    defaultPrefix: 'ya',
    badgeColor: '#D92B17',
    badgeLetter: 'Y',
  },
  yahooJapan: {
    name: 'Yahoo.jp',
    urlTemplate: 'https://search.yahoo.co.jp/search?ei=UTF-8&p={q}',
    suggestEndpoint: null,
    privateFocused: false,
    defaultPrefix: 'yj',
    badgeColor: '#D6084A',
    badgeLetter: 'Y',
  },
  bing: {
    name: 'Bing',
    urlTemplate: 'https://www.bing.com/search?q={q}',
    suggestEndpoint: defineOpenSearchEndpoint(
      'https://www.bing.com/osjson.aspx?query={q}',
    ),
    privateFocused: false,
    defaultPrefix: 'b',
    badgeColor: '#087F8C',
    badgeLetter: 'B',
  },
};
