"""Reads an uploaded CSV, XLSX or vCard file as named columns and numbered rows."""
