// npm runs this before it packs, on a git install, and after every install in the checkout.
// An install that our own scripts started builds nothing: they build what they need.
if (!process.env.FOCUS_SKIP_PREPARE) await import("./build.mjs");
