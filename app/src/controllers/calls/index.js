// Metro cannot `import()` a file that lazy screens also import, so start-up loads this one.
import './listen';
