@import "./page-base.css";
@import "./page-table.css";
@import "./page-print.css" print;
