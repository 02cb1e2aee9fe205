// Browsers have Intl.PluralRules, so the web build leaves out the polyfill.
