import fc from "fast-check";

fc.configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? 20260610) });

// Hermes lacks these constructors. Removing them runs unit tests on the code paths that phones use.
delete Intl.Segmenter;
delete Intl.PluralRules;
