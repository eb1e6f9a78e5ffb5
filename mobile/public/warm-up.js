// A browser loads its locale data at first use. This has it do so while the app's scripts are still on their way.
"a".localeCompare("b");
(1).toLocaleString();
new Date().toLocaleDateString();
