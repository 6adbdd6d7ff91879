// A phone's Hermes has Intl.NumberFormat, and this VM has no Intl at all. The plural rules use it
// only to write a whole count in English, where thousands are grouped unless asked otherwise.
globalThis.Intl = {
  NumberFormat: class {
    constructor(_locale, { useGrouping = true } = {}) {
      this.separator = useGrouping ? ',' : '';
    }

    format(count) {
      return String(count).replace(/\B(?=(\d{3})+$)/g, this.separator);
    }

    resolvedOptions() {
      return { locale: 'en' };
    }
  },
};
